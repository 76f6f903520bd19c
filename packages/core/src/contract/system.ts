import { z } from "zod";

import type { RouteTable } from "./route";

const clientConfigSchema = z.object({
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  /** False when the server was given no `PurchaseVerifier`. */
  purchasesAvailable: z.boolean(),
  /** False when the server was given no `PushSender`. */
  pushAvailable: z.boolean(),
  appleSignIn: z
    .object({ clientId: z.string(), authorizationUrl: z.string(), redirectUri: z.string() })
    .nullable(),
});
export type ClientConfig = z.infer<typeof clientConfigSchema>;

export const systemRoutes = {
  getClientConfig: {
    summary: "Read the legal links and which services are connected",
    method: "get",
    path: "/config",
    access: "public",
    response: clientConfigSchema,
  },
  getHealth: {
    summary: "Check that the server can reach its database",
    method: "get",
    path: "/health",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
  },
  getOpenApiDocument: {
    summary: "Read this API's OpenAPI document",
    method: "get",
    path: "/openapi.json",
    access: "public",
    response: z.object({ openapi: z.string() }),
  },
  showSignInPage: {
    summary: "Show the page behind a sign-in link; it opens the app at `sign-in?token=`",
    method: "get",
    path: "/open/sign-in",
    access: "public",
    query: z.object({ token: z.string().optional() }),
    produces: "text/html",
  },
  showInvitePage: {
    summary: "Show the page behind an invite link; it opens the app at `join?code=`",
    method: "get",
    path: "/open/join",
    access: "public",
    query: z.object({ code: z.string().optional() }),
    produces: "text/html",
  },
} as const satisfies RouteTable;
