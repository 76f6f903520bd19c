import type { ServerContext } from "@bothways/server/context";

const NO_LIMIT = { consume: async () => {}, refund: async () => {} };

/** Returns a copy of `context` whose sign-in mails do not count towards any limit. */
export const omitSignInLimits = (context: ServerContext): ServerContext => ({
  ...context,
  rateLimits: { ...context.rateLimits, signInMailsPerAddress: NO_LIMIT, signInsPerIp: NO_LIMIT },
});
