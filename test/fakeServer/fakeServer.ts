import { parseInput } from "@bothways/core/contract/parseInput";
// The API in memory, for the phone's component tests. Rules and views come from packages/core.
// It serves the routes that those tests reach, and throws for any other.
// Paging, rate limits, repeated ids and image processing exist only in the real server.
import type { RouteDefinition } from "@bothways/core/contract/route";
import {
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  routes,
} from "@bothways/core/contract/routes";
import type { ClientConfig } from "@bothways/core/contract/system";
import { ApiError, ERRORS } from "@bothways/core/errors";
import { settleCouple } from "@bothways/core/rules/settle";
import { assertAccess } from "@bothways/server/http/access";

import { accountHandlers } from "./accountHandlers";
import { createUserContext, type PublicContext } from "./context";
import { createDatabase, updateCouple } from "./database";
import { readHandlers } from "./readHandlers";
import { writeHandlers } from "./writeHandlers";

type RequestParts = { params?: unknown; query?: unknown; body?: unknown; file?: Buffer };

type HttpRequest = Pick<RequestParts, "body" | "file"> & {
  method: string;
  url: string;
  token: string;
};

// `Handlers` has already checked each handler's context, input and response types.
const handlers = { ...accountHandlers, ...readHandlers, ...writeHandlers } as Partial<
  Record<RouteName, (context: PublicContext, input: RequestParts) => unknown>
>;

const matchRoute = (method: string, pathname: string) => {
  for (const [name, route] of Object.entries(routes)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(pathname);
    if (match && route.method === method.toLowerCase())
      return { name: name as RouteName, params: { ...match.groups } };
  }
  throw new Error(`No route matches ${method} ${pathname}`);
};

export const createFakeServer = () => {
  const database = createDatabase();
  const config: ClientConfig = {
    termsUrl: null,
    privacyUrl: null,
    purchasesAvailable: true,
    pushAvailable: true,
    appleSignIn: null,
  };
  const writeListeners = new Set<() => void>();

  const authenticateToken = (token: string) => {
    const user = database.users.find(({ id }) => id === database.userIdsByToken.get(token));
    if (!user) throw new ApiError("signInRequired");
    return user;
  };

  const createContext = ({ access }: RouteDefinition, token: string) => {
    const publicContext = { database, config, now: new Date() };
    if (access === "public") return publicContext;

    const context = createUserContext(publicContext, authenticateToken(token));
    const { coupleId } = context.viewer;
    const couple = database.couples.find(({ id }) => id === coupleId);
    assertAccess(
      access,
      { coupleId, membershipExpiresAt: couple?.membershipExpiresAt ?? null },
      context.now,
    );
    if (couple?.dueAt && couple.dueAt <= context.now) updateCouple(context, settleCouple);
    return context;
  };

  const runRoute = async (token: string, name: RouteName, parts: RequestParts) => {
    const route: RouteDefinition = routes[name];
    const handle = handlers[name];
    if (!handle) throw new Error(`The fake server has no handler for the route ${name}`);
    const response = await handle(createContext(route, token), {
      params: route.params && parseInput(route.params, parts.params),
      query: route.query && parseInput(route.query, parts.query),
      body: route.body && parseInput(route.body, parts.body),
      file: parts.file,
    });
    if (route.method !== "get") for (const listener of writeListeners) listener();
    return response;
  };

  const handleHttpRequest = async ({ method, url, token, ...parts }: HttpRequest) => {
    const { pathname, searchParams } = new URL(url);
    const { name, params } = matchRoute(method, pathname);
    const route: RouteDefinition = routes[name];
    const query = Object.fromEntries(searchParams);
    try {
      const body = await runRoute(token, name, { ...parts, params, query });
      return { status: route.status ?? 200, body };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { code, message, fields } = error;
      return { status: ERRORS[code].status, body: { error: { code, message, fields } } };
    }
  };

  return {
    database,
    config,
    /** Each listener is called after every successful write. */
    writeListeners,
    authenticateToken,
    handleHttpRequest,
    /** Returns a function that calls a route as the owner of `token`, without the phone's network. */
    createClient:
      (token = "") =>
      <Name extends RouteName>(name: Name, parts: RouteRequest<Name>) =>
        runRoute(token, name, parts) as Promise<RouteResponse<Name>>,
  };
};
