import { ApiError, ERRORS } from "@bothways/core/errors";
import type { ErrorRequestHandler } from "express";

// SQLSTATE unique, foreign key and exclusion violations, and deadlock: a concurrent write won.
const WRITE_CONFLICT_CODE = /^(23505|23503|23P01|40P01)$/;

// Socket errors; the SQLSTATE classes for lost connections, exhausted resources, and shutdown or
// timeout; and the codes for an idle transaction, a demoted primary and a dropped database.
const DATABASE_DOWN_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08...|53...|57...|25P03|25006|3D000)$/;

// pg and TypeORM give these connection failures no code.
const DATABASE_DOWN_MESSAGE =
  /Connection terminated|timeout exceeded|read timeout|not queryable|already released/;

/** Maps any thrown value to the contract. Mail, storage and Apple failures are mapped where they occur. */
export const toApiError = (error: unknown) => {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error)) return new ApiError("internal", { cause: error });

  // Express and its body parsers set `status` on errors that the request caused.
  if ("status" in error && typeof error.status === "number" && error.status < 500) {
    if (error.status === 413) return new ApiError("bodyTooLarge");
    return new ApiError("invalidInput", { message: "That request couldn't be read." });
  }

  const code = "code" in error ? String(error.code) : "";
  if (WRITE_CONFLICT_CODE.test(code)) return new ApiError("concurrentChange", { cause: error });
  const isDatabaseDown = DATABASE_DOWN_CODE.test(code) || DATABASE_DOWN_MESSAGE.test(error.message);
  return new ApiError(isDatabaseDown ? "serviceUnavailable" : "internal", { cause: error });
};

export const handleError: ErrorRequestHandler = (thrown, request, response, _next) => {
  const error = toApiError(thrown);
  const { code, message, fields, retryAfterSeconds } = error;
  const { status } = ERRORS[code];
  if (status >= 500) request.log.error({ err: error }, "request failed");

  if (response.headersSent) {
    // Closing the socket tells the client that a streamed body is incomplete.
    response.destroy();
    return;
  }
  if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
  response.status(status).type("json").json({ error: { code, message, fields } });
};
