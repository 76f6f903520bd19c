import type { RouteInput, RouteName, RouteResponse, Routes } from "@bothways/core/contract/routes";
import type { Request, Response } from "express";

import type { ServerContext, UserContext } from "../context";

export type HttpExchange = { request: Request; response: Response };

/** Returns the route's JSON body. A route that `produces` another media type writes `response` itself. */
type RouteHandler<Name extends RouteName> = (
  context: Routes[Name]["access"] extends "public" ? ServerContext : UserContext,
  input: RouteInput<Name> & HttpExchange,
) => RouteResponse<Name> | Promise<RouteResponse<Name>>;

export type RouteHandlers = { [Name in RouteName]: RouteHandler<Name> };

/**
 * For each route that creates a record with a client-made id: finds the record stored under that id.
 * When the route fails and the id exists, its author gets that record and anyone else gets 404.
 */
export type StoredRecordFinders = {
  [Name in RouteName]?: (
    context: UserContext,
    id: string,
  ) => Promise<{ authorId: string; view: RouteResponse<Name> } | null>;
};
