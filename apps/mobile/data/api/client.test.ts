import {
  dropRequest,
  replyWithError,
  replyWithJson,
  replyWithPortalPage,
  startNetwork,
} from "@bothways/test/offline/network";
import { expect, onTestFinished, test, vi } from "vitest";

import { ConnectionError, isRefusal } from "@/lib/errors";

import { createApiClient } from "./client";

/** Returns a client whose every request meets `fault`, which forwards none. */
const setUpClient = async (fault) => {
  const network = await startNetwork("");
  onTestFinished(network.close);
  network.setDefaultFault(fault);
  const callbacks = { onSignInRequired: vi.fn(), onReachability: vi.fn() };
  const api = createApiClient({ baseUrl: network.url, ...callbacks });
  const requestHome = (signal) =>
    api.request("getHome", { query: {} }, signal).catch((error) => error);
  return { ...callbacks, api, network, requestHome };
};

test.each([
  ["a dropped connection", dropRequest],
  ["a captive portal's page", replyWithPortalPage],
  ["a 200 with another service's JSON", replyWithJson(200, { success: true })],
  ["a proxy's 401", replyWithJson(401, { message: "Proxy login required" })],
])("%s counts as being offline", async (_description, fault) => {
  const { requestHome, onReachability, onSignInRequired } = await setUpClient(fault);
  expect(await requestHome()).toBeInstanceOf(ConnectionError);
  expect(onReachability.mock.calls).toEqual([[false]]);
  expect(onSignInRequired).not.toHaveBeenCalled();
});

test("a captive portal's page is not taken for a reply without a body", async () => {
  const { api } = await setUpClient(replyWithPortalPage);
  await expect(api.request("deleteMe", {})).rejects.toThrow(ConnectionError);
});

test("an error carries the Retry-After delay", async () => {
  const { requestHome } = await setUpClient(replyWithError("rateLimited", { "retry-after": "42" }));
  expect(await requestHome()).toMatchObject({ code: "rateLimited", retryAfterSeconds: 42 });
});

test.each([
  [409, true],
  [429, false],
  [503, false],
])("an unknown error code with status %i is a refusal: %s", async (status, expected) => {
  const error = { code: "addedInALaterVersion", message: "Not now." };
  const { requestHome } = await setUpClient(replyWithJson(status, { error }));
  expect(isRefusal(await requestHome())).toBe(expected);
});

test("a cancelled request does not count as being offline", async () => {
  const { requestHome, onReachability } = await setUpClient(dropRequest);
  await requestHome(AbortSignal.abort());
  expect(onReachability).not.toHaveBeenCalled();
});

test("a request that fails after a later one was answered does not count as being offline", async () => {
  const { network, requestHome, onReachability } = await setUpClient(replyWithError("notFound"));
  network.injectFaults("GET /home", () => requestHome().then(() => null));
  await requestHome();
  expect(onReachability.mock.calls).toEqual([[true]]);
});
