import { ApiError } from "@bothways/core/errors";
import { getEarliestCheckInTime } from "@bothways/core/rules/clientTime";
import { toHomeView } from "@bothways/core/views/home";
import { loadHome } from "@bothways/db/sql/loadHome";

import type { RouteHandlers } from "../http/handlers";

export const homeHandlers = {
  getHome: async (context, { query }) => {
    const records = await loadHome(context.database.manager, {
      userId: context.viewer.id,
      pendingCheckInIds: query.pendingCheckInIds ?? [],
      goalEndedAfter: getEarliestCheckInTime(context.now),
    });
    if (!records) throw new ApiError("signInRequired");
    return toHomeView(records, context);
  },
} satisfies Partial<RouteHandlers>;
