import { idParamsSchema } from "@bothways/core/contract/fields";
import { parseInput } from "@bothways/core/contract/parseInput";
import type { RouteDefinition } from "@bothways/core/contract/route";
import { ApiError, ERRORS } from "@bothways/core/errors";

import { authenticateToken } from "../auth/sessions";
import type { ServerContext, UserContext } from "../context";
import { settleOneCouple } from "../couples/settlement";
import { createUserContext } from "../userContext";
import { assertAccess, getBearerToken } from "./access";
import { toApiError } from "./errors";
import type { HttpExchange } from "./handlers";

const MAX_ATTEMPTS = 3;

/** A route with its handler, whose input and response types `RouteHandlers` has already checked. */
export type BoundRoute = RouteDefinition & {
  handle: (context: ServerContext | UserContext, input: HttpExchange) => unknown;
  findStored?: (
    context: UserContext,
    id: string,
  ) => Promise<{ authorId: string; view: unknown } | null>;
};

const parseRequest = (route: RouteDefinition, { request, response }: HttpExchange) => ({
  request,
  response,
  params: route.params && parseInput(route.params, request.params),
  query: route.query && parseInput(route.query, request.query),
  body: route.body && parseInput(route.body, request.body ?? {}),
});

/**
 * A repeated id always fails, on its primary key if not before, and its transaction rolls back.
 * Looking the id up only after a failure therefore answers every repeat, whatever limit, time or
 * membership check it met first, at no cost to a first attempt.
 */
const findRepeatedRecord = async (context: UserContext, route: BoundRoute, body: unknown) => {
  const id = idParamsSchema.safeParse(body).data?.id;
  const stored = id === undefined ? null : await route.findStored?.(context, id);
  if (stored && stored.authorId !== context.viewer.id) throw new ApiError("notFound");
  return stored?.view;
};

const runAttempt = async (server: ServerContext, route: BoundRoute, exchange: HttpExchange) => {
  if (route.access === "public") return route.handle(server, parseRequest(route, exchange));

  const session = await authenticateToken(server, getBearerToken(exchange.request));
  const { userId, coupleId, partnerId, coupleDueAt } = session;
  const context = createUserContext(server, { id: userId, coupleId, partnerId });
  try {
    assertAccess(route.access, session, context.now);
    // A write settles its couple inside its own transaction.
    if (route.method !== "get") await server.rateLimits.writesPerUser.consume(userId);
    else if (coupleId && coupleDueAt && coupleDueAt <= context.now)
      await settleOneCouple(server, coupleId);
    return await route.handle(context, parseRequest(route, exchange));
  } catch (error) {
    const isRefusal = ERRORS[toApiError(error).code].status < 500;
    const repeatedRecord =
      isRefusal && (await findRepeatedRecord(context, route, exchange.request.body));
    if (!repeatedRecord) throw error;
    return repeatedRecord;
  }
};

/** Runs a request. One that loses a race starts again from its access check. */
export const runRoute = async (
  server: ServerContext,
  route: BoundRoute,
  exchange: HttpExchange,
) => {
  // A multipart body is a stream, which can be read only once.
  const maxAttempts = route.consumes === "multipart/form-data" ? 1 : MAX_ATTEMPTS;
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runAttempt(server, route, exchange);
    } catch (error) {
      if (attempt === maxAttempts || toApiError(error).code !== "concurrentChange") throw error;
    }
  }
};
