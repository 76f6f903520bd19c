import type { z } from "zod";

import { authRoutes } from "./auth";
import { checkInRoutes } from "./checkIns";
import { coupleRoutes } from "./couples";
import { eventRoutes } from "./events";
import { exportRoutes } from "./export";
import { giftRoutes } from "./gifts";
import { goalRoutes } from "./goals";
import { homeRoutes } from "./home";
import { liveSessionRoutes } from "./liveSessions";
import { mediaRoutes } from "./media";
import { messageRoutes } from "./messages";
import { recapRoutes } from "./recaps";
import { storyRoutes } from "./story";
import { systemRoutes } from "./system";
import { userRoutes } from "./users";

/** The whole HTTP contract. Request parsing, the client's types and OpenAPI all derive from it. */
export const routes = {
  ...authRoutes,
  ...userRoutes,
  ...homeRoutes,
  ...coupleRoutes,
  ...goalRoutes,
  ...checkInRoutes,
  ...liveSessionRoutes,
  ...messageRoutes,
  ...giftRoutes,
  ...mediaRoutes,
  ...recapRoutes,
  ...storyRoutes,
  ...eventRoutes,
  ...exportRoutes,
  ...systemRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type InputPart = "params" | "query" | "body";

/** What a client passes: those of `params`, `query` and `body` that the route declares. */
export type RouteRequest<Name extends RouteName> = {
  -readonly [Part in keyof Routes[Name] & InputPart]: z.input<Routes[Name][Part]>;
};

/** A `RouteRequest` after parsing. */
export type RouteInput<Name extends RouteName> = {
  [Part in keyof Routes[Name] & InputPart]: z.output<Routes[Name][Part]>;
};

export type RouteBody<Name extends RouteName> = Routes[Name] extends { body: infer Schema }
  ? z.output<Schema>
  : never;

export type RouteResponse<Name extends RouteName> = Routes[Name] extends { response: infer Schema }
  ? z.output<Schema>
  : void;

/** Substitutes `params` into the route's path template. */
export const buildRoutePath = (name: RouteName, params: Record<string, unknown> = {}) =>
  routes[name].path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(String(params[key])),
  );
