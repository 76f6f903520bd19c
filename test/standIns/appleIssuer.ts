import { randomUUID } from "node:crypto";
import { createServer } from "node:http";

import { html } from "@bothways/server/lib/html";
import { renderPage } from "@bothways/server/lib/htmlPage";
import express, { type RequestHandler } from "express";
import { exportJWK, exportPKCS8, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from "jose";

import { closeHttpServer, listenOnLoopback } from "../server/loopback";

const CLIENT = { clientId: "test.bothways.signin", teamId: "TESTTEAM01", keyId: "TESTKEY001" };
const ISSUER_KEY_HEADER = { alg: "RS256", kid: "issuer-key" };

/** The Apple ID that the authorize page signs in as. */
const PAGE_ACCOUNT = {
  sub: "000001.local.0001",
  email: "robin@privaterelay.example",
  name: { firstName: "Robin", lastName: "Reed" },
};

const renderPostForm = (action: string, label: string, fields: Record<string, string>) =>
  html`<form method="post" action="${action}">
    ${Object.entries(fields).map(
      ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
    )}
    <button class="button">${label}</button>
  </form>`;

/**
 * Starts a stand-in for the Sign in with Apple REST API on a free loopback port.
 * Pass the returned `settings` to `createAppleClient`.
 */
export const startAppleIssuer = async () => {
  const issuerKeys = await generateKeyPair("RS256");
  const clientKeys = await generateKeyPair("ES256", { extractable: true });
  const app = express().use(express.urlencoded());
  const httpServer = createServer(app);
  const { url: issuer } = await listenOnLoopback(httpServer);

  const grantsByCode = new Map<string, { claims: JWTPayload; redirectUri: string }>();
  const subjectsByRefreshToken = new Map<string, string | undefined>();

  const signIdentityToken = (claims: JWTPayload, signingKey = issuerKeys.privateKey) => {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ iss: issuer, aud: CLIENT.clientId, iat, exp: iat + 600, ...claims })
      .setProtectedHeader(ISSUER_KEY_HEADER)
      .sign(signingKey);
  };

  /** Returns what Apple posts to `redirectUri` once the user with `claims` has agreed. */
  const authorizeUser = async (claims: JWTPayload, redirectUri: string) => {
    const code = randomUUID();
    grantsByCode.set(code, { claims, redirectUri });
    return { code, id_token: await signIdentityToken(claims) };
  };

  const authenticateClient: RequestHandler = async ({ body }, response, next) => {
    const secret = await jwtVerify(body.client_secret, clientKeys.publicKey, {
      issuer: CLIENT.teamId,
      subject: CLIENT.clientId,
      audience: issuer,
      requiredClaims: ["iat", "exp"],
    }).catch(() => null);
    if (secret?.protectedHeader.kid === CLIENT.keyId && body.client_id === CLIENT.clientId) next();
    else response.status(400).json({ error: "invalid_client" });
  };

  app.get("/auth/keys", async (_request, response) => {
    const key = await exportJWK(issuerKeys.publicKey);
    response.json({ keys: [{ ...key, ...ISSUER_KEY_HEADER, use: "sig" }] });
  });

  app.get("/auth/authorize", async (request, response) => {
    const query = request.query as Record<string, string | undefined>;
    const { redirect_uri: redirectUri, state = "", nonce } = query;
    if (
      query.client_id !== CLIENT.clientId ||
      query.response_mode !== "form_post" ||
      !redirectUri
    ) {
      response.status(400).json({ error: "invalid_request" });
      return;
    }

    const { sub, email, name } = PAGE_ACCOUNT;
    const grant = await authorizeUser({ sub, email, email_verified: "true", nonce }, redirectUri);
    const user = JSON.stringify({ name, email });
    const description = `A local stand-in. It signs in as ${email}.`;
    const content = html`${renderPostForm(redirectUri, "Continue", { state, ...grant, user })}
    ${renderPostForm(redirectUri, "Cancel", { state, error: "user_cancelled_authorize" })}`;
    response.send(renderPage({ title: "Sign in with Apple", description, content }));
  });

  app.post("/auth/token", authenticateClient, async ({ body }, response) => {
    const grant = body.grant_type === "authorization_code" && grantsByCode.get(body.code);
    grantsByCode.delete(body.code);
    if (!grant || grant.redirectUri !== body.redirect_uri) {
      response.status(400).json({ error: "invalid_grant" });
      return;
    }

    const refreshToken = `refresh-${randomUUID()}`;
    subjectsByRefreshToken.set(refreshToken, grant.claims.sub);
    response.json({
      access_token: randomUUID(),
      token_type: "Bearer",
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await signIdentityToken(grant.claims),
    });
  });

  app.post("/auth/revoke", authenticateClient, ({ body }, response) => {
    subjectsByRefreshToken.delete(body.token);
    response.end();
  });

  return {
    settings: { ...CLIENT, issuer, privateKey: await exportPKCS8(clientKeys.privateKey) },
    authorizeUser,
    signIdentityToken,
    /** Lists the refresh tokens of `subject` that have not been revoked. */
    listRefreshTokens: (subject: string) =>
      [...subjectsByRefreshToken].filter(([, sub]) => sub === subject).map(([token]) => token),
    close: () => closeHttpServer(httpServer),
  };
};
