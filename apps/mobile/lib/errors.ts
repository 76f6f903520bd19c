import { ApiError, type ErrorCode, ERRORS } from "@bothways/core/errors";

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

export const hasErrorCode = (error: unknown, code: ErrorCode) =>
  error instanceof ApiError && error.code === code;

/** True if the server answered, and would answer a repeat in the same way. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && ERRORS[error.code].disposition === "refuse";

export const ignoreRefusal = (error: unknown) => {
  if (!isRefusal(error)) throw error;
};

export const ignoreError = () => undefined;

/** Returns a sentence fit to show for a thrown value. A string is taken to be one already. */
export const getErrorMessage = (error: unknown) => {
  if (typeof error === "string") return error;
  return error instanceof ApiError || error instanceof UserFacingError
    ? error.message
    : "That didn't work. Please try again.";
};
