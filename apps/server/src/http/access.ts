import type { AccessLevel } from "@bothways/core/contract/route";
import { ApiError } from "@bothways/core/errors";
import { isMembershipActive } from "@bothways/core/rules/membership";
import type { Request } from "express";

export const getBearerToken = (request: Request) => {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new ApiError("signInRequired");
  return token;
};

/** Express has no address for a request whose socket has already closed. */
export const getClientIp = (request: Request) => request.ip ?? "disconnected";

export const assertAccess = (
  access: AccessLevel,
  session: { coupleId: string | null; membershipExpiresAt: Date | null },
  now: Date,
) => {
  if (access === "inCouple" && session.coupleId === null) throw new ApiError("coupleRequired");
  if (access === "member" && !isMembershipActive(session.membershipExpiresAt, now)) {
    throw new ApiError("membershipRequired");
  }
};
