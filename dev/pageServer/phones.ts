import { APP_PATHS } from "@bothways/core/appLinks";
import { emailSchema } from "@bothways/core/contract/auth";
import { routes } from "@bothways/core/contract/routes";
import { type Request, type RequestHandler, Router } from "express";

import { CONTROLS_PATH } from "../controlSchemas";

const CLEAR_STORAGE_PATH = `${CONTROLS_PATH}/clear-storage`;

// A same-origin GET has no Origin header.
const getRequestOrigin = ({ headers, host }: Request) => headers.origin ?? `http://${host}`;

/** Records, from their requests, which session each phone holds and which phone asked for each address's mail. */
export const createPhoneTracker = (origins: string[]) => {
  const sessionTokensByOrigin = new Map<string, string>();
  const originsByEmail = new Map<string, string>();

  const trackRequest: RequestHandler = (request, response, next) => {
    const origin = getRequestOrigin(request);
    if (!origins.includes(origin)) return next();

    const sessionToken = request.headers.authorization?.replace("Bearer ", "");
    if (sessionToken) sessionTokensByOrigin.set(origin, sessionToken);
    if (request.path === routes.requestSignInEmail.path) {
      // The API has parsed the body by the time that it answers.
      response.once("finish", () => {
        const email = emailSchema.safeParse(request.body?.email).data;
        if (email) originsByEmail.set(email, origin);
      });
    }
    next();
  };

  return { origins, sessionTokensByOrigin, originsByEmail, trackRequest };
};

export type PhoneTracker = ReturnType<typeof createPhoneTracker>;

/** Returns the URL that erases a phone's storage and starts its app, from `signInLink` if one is given. */
export const buildClearStorageUrl = (origin: string, signInLink?: string) =>
  `${origin}${CLEAR_STORAGE_PATH}${signInLink ? new URL(signInLink).search : ""}`;

/** Serves the URLs of `buildClearStorageUrl`. */
export const createClearStorageRouter = ({ sessionTokensByOrigin }: PhoneTracker) =>
  Router().get(CLEAR_STORAGE_PATH, (request, response) => {
    const { token } = request.query;
    sessionTokensByOrigin.delete(getRequestOrigin(request));
    response.set("Clear-Site-Data", '"storage"');
    response.redirect(token ? `/${APP_PATHS.signIn}?token=${token}` : "/");
  });
