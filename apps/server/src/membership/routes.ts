import type { RouteHandlers } from "../http/handlers";
import { confirmPurchase } from "./service";

export const membershipHandlers = {
  confirmPurchase: (context, { body }) => confirmPurchase(context, body.receipt),
} satisfies Partial<RouteHandlers>;
