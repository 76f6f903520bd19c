import { type RouteName, routes } from "@bothways/core/contract/routes";
import { MAX_JSON_BODY_KILOBYTES } from "@bothways/core/limits";
import { json, Router, urlencoded } from "express";

import { authHandlers } from "../auth/routes";
import { checkInFinders, checkInHandlers } from "../checkIns/routes";
import type { ServerContext } from "../context";
import { coupleHandlers } from "../couples/routes";
import { eventHandlers } from "../events/routes";
import { exportHandlers } from "../export/routes";
import { giftFinders, giftHandlers } from "../gifts/routes";
import { goalFinders, goalHandlers } from "../goals/routes";
import { homeHandlers } from "../home/routes";
import { liveSessionFinders, liveSessionHandlers } from "../liveSessions/routes";
import { mediaHandlers } from "../media/routes";
import { membershipHandlers } from "../membership/routes";
import { messageFinders, messageHandlers } from "../messages/routes";
import { recapHandlers } from "../recaps/routes";
import { storyHandlers } from "../story/routes";
import { systemHandlers } from "../system/routes";
import { userHandlers } from "../users/routes";
import type { RouteHandlers, StoredRecordFinders } from "./handlers";
import { type BoundRoute, runRoute } from "./runRoute";

const handlers: RouteHandlers = {
  ...authHandlers,
  ...userHandlers,
  ...homeHandlers,
  ...coupleHandlers,
  ...membershipHandlers,
  ...goalHandlers,
  ...checkInHandlers,
  ...liveSessionHandlers,
  ...messageHandlers,
  ...giftHandlers,
  ...mediaHandlers,
  ...recapHandlers,
  ...storyHandlers,
  ...eventHandlers,
  ...exportHandlers,
  ...systemHandlers,
};

const storedRecordFinders: StoredRecordFinders = {
  ...goalFinders,
  ...checkInFinders,
  ...liveSessionFinders,
  ...messageFinders,
  ...giftFinders,
};

const limit = `${MAX_JSON_BODY_KILOBYTES}kb`;
const parseJsonBody = json({ limit });
const parseFormBody = urlencoded({ limit });

/** Mounts every route of the contract. */
export const createApiRouter = (server: ServerContext) => {
  const router = Router();

  for (const name of Object.keys(routes) as RouteName[]) {
    const route: BoundRoute = {
      ...routes[name],
      handle: handlers[name] as BoundRoute["handle"],
      findStored: storedRecordFinders[name],
    };
    const parseBody =
      route.consumes === "application/x-www-form-urlencoded" ? parseFormBody : parseJsonBody;

    router[route.method](route.path, parseBody, async (request, response) => {
      response.setHeader("Cache-Control", "no-store");
      const body = await runRoute(server, route, { request, response });
      if (route.produces) return;
      response.status(route.status ?? 200);
      if (route.response) response.json(body);
      else response.end();
    });
  }
  return router;
};
