import type { Notice } from "@bothways/core/contract/notices";
import type { ErrorCode } from "@bothways/core/errors";
import { expect } from "vitest";

import type { TestUser } from "./scenarios";
import type { TestServer } from "./testServer";

/** Asserts that `request`, a `callRoute` promise, was refused with `status` and `code`. */
export const expectApiError = (request: Promise<unknown>, status: number, code: ErrorCode) =>
  expect(request).rejects.toThrow(`returned ${status}: {"error":{"code":"${code}"`);

export const countNotices = async (server: TestServer, user: TestUser, kind: Notice["kind"]) => {
  const notices = await server.listNotices(user.pushToken);
  return notices.filter((notice) => notice.kind === kind).length;
};

export const listIds = (records: { id: string }[]) => records.map((record) => record.id);
