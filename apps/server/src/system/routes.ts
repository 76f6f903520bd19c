import { getAppleRedirectUri } from "../auth/appleSignIn";
import type { RouteHandlers } from "../http/handlers";
import { renderInvitePage, renderSignInPage } from "./linkPages";
import { buildOpenApiDocument } from "./openApi";

const openApiDocument = buildOpenApiDocument();

export const systemHandlers = {
  getClientConfig: (context) => {
    const { appleClient, purchaseVerifier, pushSender, settings } = context;
    return {
      termsUrl: settings.termsUrl ?? null,
      privacyUrl: settings.privacyUrl ?? null,
      purchasesAvailable: purchaseVerifier !== undefined,
      pushAvailable: pushSender !== undefined,
      appleSignIn: appleClient
        ? {
            clientId: appleClient.clientId,
            authorizationUrl: appleClient.authorizationUrl,
            redirectUri: getAppleRedirectUri(context),
          }
        : null,
    };
  },
  getHealth: async ({ database }) => {
    await database.query("SELECT 1");
    return { status: "ok" };
  },
  getOpenApiDocument: () => openApiDocument,
  showSignInPage: ({ settings }, { query, response }) => {
    response.send(renderSignInPage(settings, query.token));
  },
  showInvitePage: ({ settings }, { query, response }) => {
    response.send(renderInvitePage(settings, query.code));
  },
} satisfies Partial<RouteHandlers>;
