import { isIPv6 } from "node:net";

import { ApiError } from "@bothways/core/errors";
import { RateLimitEntity } from "@bothways/db/entities/rateLimits";
import {
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from "date-fns/constants";
import ipaddr from "ipaddr.js";
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";
import type { DataSource } from "typeorm";

import { signParts } from "./secrets";

const IPV6_PREFIX_BYTES = 8;

type LimitOptions = { points: number; duration: number };

/** Maps an IPv6 address to its /64 prefix, all of which one client can use. Other keys are unchanged. */
const normalizeKey = (key: string) => {
  if (!isIPv6(key)) return key;
  // `process` converts an IPv4-mapped address to IPv4, whose four bytes are all kept.
  return ipaddr.process(key).toByteArray().slice(0, IPV6_PREFIX_BYTES).join(".");
};

const createRateLimit = (
  limiter: RateLimiterAbstract,
  message: string,
  toStoreKey: (key: string) => string,
) => ({
  /** Counts one use of `key`, and throws `rateLimited` past the limit. */
  consume: async (key: string) => {
    try {
      await limiter.consume(toStoreKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / millisecondsInSecond);
      throw new ApiError("rateLimited", { message, retryAfterSeconds });
    }
  },
  /** Returns one use. Limits on wrong codes count first and refund a success, which is safe in a race. */
  refund: async (key: string) => {
    await limiter.reward(toStoreKey(key));
  },
});

/** The limits run on real time. All but `writesPerUser` are shared between processes through PostgreSQL. */
export const createRateLimits = (database: DataSource, secretKey: string) => {
  const createSharedLimit = (keyPrefix: string, options: LimitOptions, message: string) =>
    createRateLimit(
      new RateLimiterPostgres({
        ...options,
        keyPrefix,
        storeClient: database,
        storeType: "typeorm",
        tableName: RateLimitEntity.options.name,
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
      message,
      // The table then holds no e-mail address, IP address or user id.
      (key) => signParts(secretKey, ["rateLimit", normalizeKey(key)]),
    );

  return {
    signInMailsPerAddress: createSharedLimit(
      "mailAddress",
      { points: 5, duration: secondsInHour },
      "We can send 5 sign-in e-mails an hour. Use the latest one, or try again later.",
    ),
    signInsPerIp: createSharedLimit(
      "signInIp",
      { points: 300, duration: secondsInHour },
      "This network has reached its limit of 300 sign-ins an hour. Try again later.",
    ),
    wrongSignInCodesPerAddress: createSharedLimit(
      "codeAddress",
      { points: 10, duration: secondsInDay },
      "That's 10 wrong codes today. Use the link in the e-mail instead.",
    ),
    wrongInviteCodesPerUser: createSharedLimit(
      "inviteUser",
      { points: 10, duration: secondsInHour },
      "That's 10 wrong codes this hour. Check it with your partner and try again later.",
    ),
    wrongInviteCodesPerIp: createSharedLimit(
      "inviteIp",
      { points: 100, duration: secondsInHour },
      "This network has reached its limit of 100 wrong codes an hour. Try again later.",
    ),
    uploadsPerUser: createSharedLimit(
      "uploadUser",
      { points: 500, duration: secondsInDay },
      "You've reached the limit of 500 pictures a day.",
    ),
    writesPerUser: createRateLimit(
      new RateLimiterMemory({ points: 600, duration: secondsInMinute }),
      "You've reached the limit of 600 changes a minute. Try again in a moment.",
      (userId) => userId,
    ),
  };
};

export type RateLimits = ReturnType<typeof createRateLimits>;
