export const APP_URL_PREFIX = "bothways://";

/** The paths at which the server hands over to the app, on the phone and on the web. */
export const APP_PATHS = { signIn: "sign-in", join: "join", appleSignIn: "apple-sign-in" } as const;
