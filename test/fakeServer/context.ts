import type { RouteInput, RouteName, RouteResponse, Routes } from "@bothways/core/contract/routes";
import type { ClientConfig } from "@bothways/core/contract/system";
import type { UserRecord } from "@bothways/core/records";
import type { ViewContext } from "@bothways/core/views/viewContext";

import type { Database } from "./database";

export const API_URL = "https://api.bothways.test";

export type PublicContext = { database: Database; config: ClientConfig; now: Date };

export type UserContext = PublicContext & ViewContext & { viewer: UserRecord };

export type Handlers = {
  [Name in RouteName]?: (
    context: Routes[Name]["access"] extends "public" ? PublicContext : UserContext,
    input: RouteInput<Name> & { file?: Buffer },
  ) => RouteResponse<Name> | Promise<RouteResponse<Name>>;
};

export const createUserContext = (context: PublicContext, viewer: UserRecord): UserContext => ({
  ...context,
  viewer,
  publicUrl: API_URL,
  signMediaUrls: (mediaKey) => ({
    mediaUrl: `${API_URL}/media/${mediaKey}/full`,
    thumbnailUrl: `${API_URL}/media/${mediaKey}/thumbnail`,
  }),
});
