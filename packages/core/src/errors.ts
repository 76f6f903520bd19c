import {
  MAX_BACKDATE_HOURS,
  MAX_JSON_BODY_KILOBYTES,
  MAX_UPLOAD_MEGABYTES,
  MAX_UPLOAD_MEGAPIXELS,
} from "./limits";

/**
 * What the offline queue does with an item that received the error: send it again after a back-off,
 * wait for sign-in or renewal, or mark it refused until the user retries or discards it.
 */
export type ErrorDisposition = "retry" | "wait" | "refuse";

const defineError = (
  status: number,
  message: string,
  disposition: ErrorDisposition = "refuse",
) => ({
  status,
  message,
  disposition,
});

export const ERRORS = {
  invalidInput: defineError(400, "Something in that doesn't look right."),
  timeTooOld: defineError(400, `A check-in can go back ${MAX_BACKDATE_HOURS} hours at most.`),
  timeInFuture: defineError(400, "That time is in the future. Your phone's clock may be ahead."),
  receiptInvalid: defineError(400, "The store didn't confirm that purchase."),

  signInRequired: defineError(401, "Please sign in again.", "wait"),
  signInCodeInvalid: defineError(
    401,
    "That code is wrong or has run out. Try it again, or ask for a new one.",
  ),
  signInLinkInvalid: defineError(401, "That link has been used or has run out. Ask for a new one."),
  appleTokenInvalid: defineError(401, "Apple didn't confirm that sign-in. Please try again."),

  membershipRequired: defineError(402, "This needs a membership. One covers you both.", "wait"),

  notFound: defineError(404, "We couldn't find that."),
  inviteUnknown: defineError(404, "We don't know that code. Check it with your partner."),
  mediaNotFound: defineError(404, "That picture needs to be uploaded again."),

  concurrentChange: defineError(
    409,
    "Something changed at the same moment. Please try again.",
    "retry",
  ),
  coupleRequired: defineError(409, "Start or join a couple first."),
  alreadyPaired: defineError(409, "You already have a partner here."),
  coupleFull: defineError(409, "That couple already has two people."),
  ownInvite: defineError(409, "That's your own code. Send it to your partner."),
  notYourPartner: defineError(409, "This was for someone you aren't paired with."),
  receiptInUse: defineError(409, "That purchase belongs to another account."),
  goalIsDraft: defineError(409, "This goal hasn't started yet."),
  goalEnded: defineError(409, "This goal has ended."),
  beforeGoalStart: defineError(409, "That's before this goal's first week."),
  afterGoalEnd: defineError(409, "That's after this goal ended."),
  ownGoal: defineError(409, "That goal is already yours."),
  startLocked: defineError(409, "This goal is under way, so its start can't change."),
  weekClosed: defineError(409, "That week is already over."),
  giftNotNeeded: defineError(409, "This goal isn't waiting for a gift."),
  giftAlreadyWaiting: defineError(409, "You already have a gift waiting. You can change that one."),
  giftStillWrapped: defineError(409, "This gift opens when your goal is complete."),
  giftNotWrapped: defineError(409, "This gift isn't wrapped any more."),
  mediaInUse: defineError(409, "That picture is already used somewhere else."),

  inviteExpired: defineError(410, "That code has run out. Ask your partner for a new one."),

  bodyTooLarge: defineError(
    413,
    `That's too much to send at once. The limit is ${MAX_JSON_BODY_KILOBYTES} KB.`,
  ),
  fileTooLarge: defineError(413, `That picture is over the limit of ${MAX_UPLOAD_MEGABYTES} MB.`),
  imageTooLarge: defineError(
    413,
    `That picture is over the limit of ${MAX_UPLOAD_MEGAPIXELS} megapixels.`,
  ),

  imageUnsupported: defineError(415, "That file isn't a JPEG, PNG or WebP picture."),
  imageCorrupt: defineError(415, "That picture is damaged or incomplete."),

  rateLimited: defineError(
    429,
    "That's a lot at once. Please try again in a little while.",
    "retry",
  ),
  hintLimitReached: defineError(429, "One hint a day. You can ask again tomorrow."),

  internal: defineError(500, "Something went wrong on our side. Please try again.", "retry"),

  serviceUnavailable: defineError(
    503,
    "Bothways is unavailable for a moment. Please try again soon.",
    "retry",
  ),
  mailUnavailable: defineError(
    503,
    "We can't send e-mail right now. Please try again soon.",
    "retry",
  ),
  storageUnavailable: defineError(
    503,
    "Pictures are unavailable for a moment. Please try again soon.",
    "retry",
  ),
  purchasesUnavailable: defineError(503, "Purchases are unavailable right now.", "retry"),
  appleUnavailable: defineError(
    503,
    "Sign in with Apple is unavailable. Use your e-mail instead.",
    "retry",
  ),
};

export type ErrorCode = keyof typeof ERRORS;

type ApiErrorDetails = {
  /** Replaces the code's default user-facing sentence. */
  message?: string;
  /** One user-facing sentence for each invalid request field. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
};

/** An error of the HTTP contract. Its `message` is always fit to show to the user. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, details: ApiErrorDetails = {}) {
    super(details.message ?? ERRORS[code].message, { cause: details.cause });
    this.code = code;
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export const createFieldError = (field: string, message: string) =>
  new ApiError("invalidInput", { message, fields: { [field]: message } });
