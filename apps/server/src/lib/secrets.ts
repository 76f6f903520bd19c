import { createHash, createHmac, randomBytes, timingSafeEqual } from "node:crypto";

const TOKEN_BYTES = 32;

export const createToken = () => randomBytes(TOKEN_BYTES).toString("base64url");

export const hashToken = (token: string) => createHash("sha256").update(token).digest("base64url");

/** Returns the HMAC of `parts`. The first part names the purpose, so values cannot be reused across purposes. */
export const signParts = (secretKey: string, parts: string[]) =>
  createHmac("sha256", secretKey).update(JSON.stringify(parts)).digest("base64url");

export const isSameSecret = (actual: string, expected: string) =>
  timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));
