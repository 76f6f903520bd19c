import type { RouteHandlers } from "../http/handlers";
import { getRecap, listRecaps, listRecapSummaries } from "./service";

export const recapHandlers = {
  listRecaps: (context, { query }) => listRecaps(context, query.cursor),
  listRecapSummaries: (context, { query }) => listRecapSummaries(context, query.cursor),
  getRecap: (context, { params }) => getRecap(context, params.weekStart),
} satisfies Partial<RouteHandlers>;
