import { expect, onTestFinished } from "vitest";

import { createApiClient, createUploadForm } from "../server/apiClient";
import { runQuery } from "../server/database";
import { createImage } from "../server/images";
import {
  createActiveGoal,
  getCheckIn,
  pairUsers,
  signInUser,
  type TestUser,
} from "../server/scenarios";
import type { Deployment, ServerProcess } from "./deployment";

export const closeAfterTest = <Resource extends { close: () => Promise<void> }>(
  resource: Resource,
) => {
  onTestFinished(() => resource.close());
  return resource;
};

/** Returns a paired couple with an operator's membership, in which Alex has an active goal. */
export const createGrantedCouple = async (deployment: Deployment, server: ServerProcess) => {
  const alex = await signInUser(server, { displayName: "Alex" });
  const sam = await signInUser(server, { displayName: "Sam" });
  await pairUsers(alex, sam);
  const grant = await deployment.runCli(["membership", "grant", alex.email, "2099-01-01"]);
  if (grant.exitCode !== 0) throw new Error(`The grant failed:\n${grant.output}`);
  return { alex, sam, goal: await createActiveGoal(alex, sam) };
};

export type GrantedCouple = Awaited<ReturnType<typeof createGrantedCouple>>;

export const connectUser = (server: { url: string }, user: TestUser): TestUser => ({
  ...user,
  ...createApiClient(server.url, user.token),
});

export const requestSignInMail = (server: { url: string }, email = "alex@example.com") =>
  createApiClient(server.url).sendRequest("requestSignInEmail", { body: { email } });

/** `uploadImage` for an upload that may fail: returns the response. */
export const requestUpload = async (user: TestUser) =>
  user.sendRequest("uploadMedia", {
    body: createUploadForm(await createImage().jpeg().toBuffer()),
  });

export const fetchCheckInPhoto = async (viewer: TestUser, checkIn: { id: string }) => {
  const { photoUrl } = await getCheckIn(viewer, checkIn);
  return fetch(String(photoUrl));
};

/** Opens an event stream for the rest of the test. `text` accumulates what it receives. */
export const recordEvents = async (server: { url: string }, user: TestUser) => {
  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());
  const response = await fetch(`${server.url}/events`, {
    headers: { Authorization: `Bearer ${user.token}` },
    signal: abortController.signal,
  });
  const recording = { text: "", isOpen: true };
  const readStream = async () => {
    for await (const chunk of response.body ?? []) recording.text += Buffer.from(chunk).toString();
  };
  void Promise.allSettled([readStream()]).then(() => (recording.isOpen = false));
  return recording;
};

export const queryDatabase = async ({ database }: Deployment, sql: string) =>
  (await runQuery(database.url, sql)).rows;

export const waitForEmptyQueue = (deployment: Deployment) =>
  expect
    .poll(() => queryDatabase(deployment, "SELECT * FROM graphile_worker.jobs LIMIT 1"), {
      interval: 250,
    })
    .toEqual([]);
