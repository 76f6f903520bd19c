import { ApiError } from "@bothways/core/errors";

/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

/** No valid reply arrived: no network, a timeout, or a page from a proxy or captive portal. */
export class ConnectionError extends UserFacingError {
  constructor(cause?: unknown) {
    super("This needs a connection. Try again when you're back online.", { cause });
  }
}

export const throwSaveFailure = (cause: unknown): never => {
  throw new UserFacingError(
    "This couldn't be saved on your phone. Free up some space and try again.",
    { cause },
  );
};

/** Returns a sentence fit to show for a thrown value. A string is taken to be one already. */
export const getErrorMessage = (error: unknown) => {
  if (typeof error === "string") return error;
  return error instanceof ApiError || error instanceof UserFacingError
    ? error.message
    : "That didn't work. Please try again.";
};
