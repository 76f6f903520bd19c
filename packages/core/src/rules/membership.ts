export const isMembershipActive = (expiresAt: Date | string | null, now: Date) =>
  expiresAt !== null && new Date(expiresAt) > now;
