import { ApiError } from "@bothways/core/errors";
import { toHomeView } from "@bothways/core/views/home";
import { loadHome } from "@bothways/db/sql/loadHome";

import type { RouteHandlers } from "../http/handlers";

export const homeHandlers = {
  getHome: async (context, { query }) => {
    const records = await loadHome(
      context.database.manager,
      context.viewer.id,
      query.pendingCheckInIds ?? [],
    );
    if (!records) throw new ApiError("signInRequired");
    return toHomeView(records, context);
  },
} satisfies Partial<RouteHandlers>;
