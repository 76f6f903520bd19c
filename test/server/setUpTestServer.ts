import { createSession } from "@bothways/server/auth/sessions";
import { findOrCreateUser } from "@bothways/server/users/findOrCreateUser";
import { afterAll, beforeEach } from "vitest";

import { DEFAULT_TEST_TIME, startTestServer } from "./testServer";

/**
 * Starts a server for the calling test file and resets its clock before each test. Its users sign in
 * without the SMTP round trip, so it is for tests whose subject is not sign-in.
 */
export const setUpTestServer = async (overrides?: Parameters<typeof startTestServer>[0]) => {
  const server = await startTestServer(overrides);
  afterAll(server.close);
  beforeEach(() => server.setTime(DEFAULT_TEST_TIME));

  const signIn = async (email: string) => {
    const { manager } = server.context.database;
    const createdAt = server.context.clock.now();
    const user = await findOrCreateUser(manager, { email, displayName: null, createdAt });
    return createSession(manager, user, createdAt);
  };
  return { ...server, signIn };
};
