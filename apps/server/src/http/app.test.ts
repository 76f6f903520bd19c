import { randomUUID } from "node:crypto";

import { routes } from "@bothways/core/contract/routes";
import { createApiClient } from "@bothways/test/server/apiClient";
import { startTestServer } from "@bothways/test/server/testServer";
import { afterAll, expect, test } from "vitest";

const WEB_ORIGIN = "https://app.bothways.test";

const server = await startTestServer({ settings: { allowedOrigins: [WEB_ORIGIN] } });
afterAll(server.close);
const anonymous = createApiClient(server.url);

test.each(["getHealth", "getHome", "showSignInPage"])(
  "%s carries the security headers",
  async (name) => {
    const { headers } = await anonymous.sendRequest(name);

    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": expect.stringContaining("default-src 'self'"),
      "referrer-policy": "no-referrer",
      "strict-transport-security": expect.stringContaining("max-age"),
      "x-content-type-options": "nosniff",
    });
    expect(headers.has("X-Powered-By")).toBe(false);
  },
);

test.each([
  [WEB_ORIGIN, WEB_ORIGIN],
  [`${WEB_ORIGIN}.example`, null],
  ["null", null],
])("the origin %s is allowed as %s", async (origin, expectedOrigin) => {
  for (const method of ["OPTIONS", "GET"]) {
    const { headers } = await fetch(`${server.url}/home`, { method, headers: { Origin: origin } });

    expect(headers.get("Access-Control-Allow-Origin")).toBe(expectedOrigin);
  }
});

test("X-Forwarded-For is ignored when no proxy is trusted", async () => {
  const { signInsPerIp } = server.context.rateLimits;
  await Promise.all(Array.from({ length: 300 }, () => signInsPerIp.consume("127.0.0.1")));

  const { status } = await anonymous.sendRequest("requestSignInEmail", {
    body: { email: `${randomUUID()}@example.com` },
    headers: { "X-Forwarded-For": "192.0.2.1" },
  });

  expect(status).toBe(429);
});

test("an unknown path gets the contract's 404", async () => {
  const response = await fetch(`${server.url}/_dev/mail`);

  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ error: { code: "notFound" } });
});

test("the client configuration offers no Apple sign-in without an Apple client", async () => {
  expect((await anonymous.callRoute("getClientConfig")).appleSignIn).toBeNull();
});

test("the OpenAPI document describes every route's access, parameters, body and response", async () => {
  const { paths } = await anonymous.callRoute("getOpenApiDocument");

  for (const [name, route] of Object.entries(routes)) {
    const operation = paths[route.path.replace(/:(\w+)/g, "{$1}")][route.method];
    const parameterNames = (operation.parameters ?? []).map((parameter) => parameter.name);

    expect(operation.operationId).toBe(name);
    expect(operation.security, name).toEqual(route.access === "public" ? [] : [{ session: [] }]);
    expect(parameterNames, name).toEqual(
      Object.keys({ ...route.params?.shape, ...route.query?.shape }),
    );
    expect("requestBody" in operation, name).toBe("body" in route || "consumes" in route);
    expect(operation.responses, name).toHaveProperty(String(route.status ?? 200));
  }
});
