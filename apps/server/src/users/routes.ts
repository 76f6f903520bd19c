import type { RouteHandlers } from "../http/handlers";
import { deleteAccount, updateProfile } from "./service";

export const userHandlers = {
  updateMe: (context, { body }) => updateProfile(context, body),
  deleteMe: deleteAccount,
} satisfies Partial<RouteHandlers>;
