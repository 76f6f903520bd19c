import type { ChangeTopic } from "@bothways/core/contract/events";
import type { RouteName, RouteRequest } from "@bothways/core/contract/routes";

/** Every server query is keyed by its route and request. */
export const getQueryKey = <Name extends RouteName>(name: Name, request: RouteRequest<Name>) =>
  [name, request] as const;

export const HOME_QUERY_KEY = getQueryKey("getHome", { query: {} });

/** The routes to refetch for each topic, besides `getHome`, which every topic affects. */
export const ROUTES_BY_TOPIC: Record<ChangeTopic, RouteName[]> = {
  couple: [],
  liveSessions: [],
  goals: ["listGoals", "getGoal", "listRecapSummaries", "getRecap", "getStory", "listCheckIns"],
  gifts: ["getGift", "listPastGifts"],
  checkIns: ["listCheckIns", "getCheckIn", "getRecap", "getStoryMonth"],
  messages: ["listMessages", "listCheckIns", "getCheckIn", "getRecap"],
};
