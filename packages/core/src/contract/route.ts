import type { z } from "zod";

/** Each level includes the ones before it. `member` is a couple with an active membership. */
export type AccessLevel = "public" | "signedIn" | "inCouple" | "member";

export type RouteDefinition = {
  summary: string;
  method: "get" | "post" | "patch" | "delete";
  path: string;
  access: AccessLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request's media type, when it is not JSON. */
  consumes?: "multipart/form-data" | "application/x-www-form-urlencoded";
  response?: z.ZodType;
  /** The response's media type, when it is not JSON. */
  produces?: string;
  /** The success status. Defaults to 200. */
  status?: 202 | 204 | 303;
};

export type RouteTable = Record<string, RouteDefinition>;
