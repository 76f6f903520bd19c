import { randomUUID } from "node:crypto";

import { createApiClient } from "@bothways/test/server/apiClient";
import { retryFailedJobs, waitForDueJobs } from "@bothways/test/server/jobs";
import { signInUser } from "@bothways/test/server/scenarios";
import { dumpDatabase } from "@bothways/test/server/storedData";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { startAppleIssuer } from "@bothways/test/standIns/appleIssuer";
import { addMinutes } from "date-fns/addMinutes";
import { decodeJwt, generateKeyPair, UnsecuredJWT } from "jose";
import { afterAll, beforeEach, expect, test, vi } from "vitest";

import { createLogger } from "../lib/logger";
import { createAppleClient } from "./appleClient";

const issuer = await startAppleIssuer();
const appleClient = await createAppleClient(issuer.settings);
const server = await startTestServer({ appleClient, logger: createLogger("silent") });
afterAll(() => Promise.all([server.close(), issuer.close()]));
beforeEach(() => server.setTime(DEFAULT_TEST_TIME));

const anonymous = createApiClient(server.url);
const { appleSignIn: config } = await anonymous.callRoute("getClientConfig");
const REFUSAL = { status: 401, body: { error: { code: "appleTokenInvalid" } } };

const createCredentials = async (claims = {}) => {
  const { nonce, nonceHash } = await anonymous.callRoute("createAppleNonce");
  const allClaims = { sub: randomUUID(), nonce: nonceHash, ...claims };
  const grant = await issuer.authorizeUser(allClaims, config.redirectUri);
  return { nonce, identityToken: grant.id_token, authorizationCode: grant.code };
};

const postCredentials = (body) => anonymous.sendRequest("signInWithApple", { body });
const signIn = async (claims) => (await postCredentials(await createCredentials(claims))).body;

test.each([
  ["Robin Reed", "Robin Reed"],
  ["R".repeat(31), null],
])("the name %s from Apple is stored as %s", async (displayName, expectedName) => {
  const { body } = await postCredentials({ ...(await createCredentials()), displayName });

  const { me } = await createApiClient(server.url, body.token).callRoute("getHome");
  expect(me.displayName).toBe(expectedName);
});

test("a returning user is found by subject, whatever their address is now", async () => {
  const claims = { sub: randomUUID(), email_verified: true };
  const { user } = await signIn({ ...claims, email: "old@example.com" });

  expect((await signIn({ ...claims, email: "new@example.com" })).user.id).toBe(user.id);
});

test.each([
  ["audience", { aud: "another.app" }],
  ["issuer", { iss: "another-issuer" }],
  ["nonce", { nonce: "another-nonce" }],
  ["missing nonce", { nonce: undefined }],
  ["expiry", { exp: 1 }],
  ["missing expiry", { exp: undefined }],
])("a token is refused for its %s", async (_name, claims) => {
  const credentials = await createCredentials();
  const identityToken = await issuer.signIdentityToken({
    ...decodeJwt(credentials.identityToken),
    ...claims,
  });

  expect(await postCredentials({ ...credentials, identityToken })).toMatchObject(REFUSAL);
});

test.each([
  [
    "signed by another key",
    async (claims) => issuer.signIdentityToken(claims, (await generateKeyPair("RS256")).privateKey),
  ],
  ["with no signature", (claims) => new UnsecuredJWT(claims).encode()],
  ["that is no JWT", () => "not.a.token"],
])("a token %s is refused", async (_name, createToken) => {
  const credentials = await createCredentials();
  const identityToken = await createToken(decodeJwt(credentials.identityToken));

  expect(await postCredentials({ ...credentials, identityToken })).toMatchObject(REFUSAL);
});

test("a used nonce is refused, even with a fresh authorization code", async () => {
  const credentials = await createCredentials();
  await anonymous.callRoute("signInWithApple", { body: credentials });
  const { code } = await issuer.authorizeUser(
    decodeJwt(credentials.identityToken),
    config.redirectUri,
  );

  expect(await postCredentials({ ...credentials, authorizationCode: code })).toMatchObject(REFUSAL);
});

test("a nonce expires after 10 minutes", async () => {
  const credentials = await createCredentials();
  await server.setTime(addMinutes(DEFAULT_TEST_TIME, 10));

  expect(await postCredentials(credentials)).toMatchObject(REFUSAL);
});

test("an unknown authorization code, or another user's, is refused", async () => {
  for (const authorizationCode of ["unknown", (await createCredentials()).authorizationCode]) {
    const credentials = { ...(await createCredentials()), authorizationCode };
    expect(await postCredentials(credentials)).toMatchObject(REFUSAL);
  }
});

test.each([true, "true"])("email_verified %j links to the e-mail account", async (isVerified) => {
  const { id, email } = await signInUser(server);

  const { user } = await signIn({ email: email.toUpperCase(), email_verified: isVerified });

  expect(user.id).toBe(id);
});

test.each([false, "false", undefined])(
  "email_verified %j makes an account with no address",
  async (isVerified) => {
    const { id, email } = await signInUser(server);

    const { user } = await signIn({ email, email_verified: isVerified });

    expect(user.id).not.toBe(id);
    expect(user.email).toBeNull();
  },
);

test("the authorize page's form post returns to the app with credentials that sign in", async () => {
  const { nonce, nonceHash } = await anonymous.callRoute("createAppleNonce");
  const query = new URLSearchParams({
    client_id: config.clientId,
    redirect_uri: config.redirectUri,
    response_mode: "form_post",
    nonce: nonceHash,
  });
  const page = await (await fetch(`${config.authorizationUrl}?${query}`)).text();
  const fields = [...page.matchAll(/name="(code|id_token)" value="(.+?)"/g)].map((match) =>
    match.slice(1),
  );

  const callback = await fetch(config.redirectUri, {
    method: "POST",
    body: new URLSearchParams(fields),
    redirect: "manual",
  });

  const { id_token, code } = Object.fromEntries(
    new URL(callback.headers.get("Location")).searchParams,
  );
  const credentials = { nonce, identityToken: id_token, authorizationCode: code };
  expect((await postCredentials(credentials)).status).toBe(200);
});

test("the callback redirects to one fixed address, with Apple's fields only", async () => {
  const body = new URLSearchParams({
    state: "a&b",
    error: "user_cancelled_authorize",
    redirect_uri: "other://app",
  });

  const { status, headers } = await anonymous.sendRequest("receiveAppleCallback", { body });

  expect(status).toBe(303);
  expect(headers.get("Location")).toBe(
    "bothways://apple-sign-in?state=a%26b&error=user_cancelled_authorize",
  );
});

test("the refresh token is stored encrypted", async () => {
  const sub = randomUUID();
  await signIn({ sub });

  const refreshTokens = issuer.listRefreshTokens(sub);
  expect(refreshTokens).toHaveLength(1);
  expect(await dumpDatabase(server)).not.toContain(refreshTokens[0]);
});

test("deleting the account revokes its token, and retries while Apple is down", async () => {
  const sub = randomUUID();
  const { token } = await signIn({ sub });
  const revoke = vi.spyOn(appleClient, "revokeRefreshToken").mockRejectedValue(new Error("down"));

  await createApiClient(server.url, token).callRoute("deleteMe");
  await waitForDueJobs(server.context);
  expect(issuer.listRefreshTokens(sub)).toHaveLength(1);

  revoke.mockRestore();
  await retryFailedJobs(server.context);
  expect(issuer.listRefreshTokens(sub)).toEqual([]);
});

test("a client secret that Apple rejects is reported as an outage, not as the user's fault", async () => {
  const client = await createAppleClient({ ...issuer.settings, keyId: "REVOKEDKEY" });
  const { authorizationCode: code } = await createCredentials();

  await expect(
    client.exchangeCode({ code, redirectUri: config.redirectUri }),
  ).rejects.toMatchObject({ code: "appleUnavailable" });
});

test("a key set that cannot be fetched is reported as an outage", async () => {
  const client = await createAppleClient({
    ...issuer.settings,
    issuer: `${issuer.settings.issuer}/missing`,
  });
  const { identityToken } = await createCredentials();

  await expect(client.verifyIdentityToken(identityToken)).rejects.toMatchObject({
    code: "appleUnavailable",
  });
});
