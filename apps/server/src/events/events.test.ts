import { openEventStream } from "@bothways/test/server/eventStream";
import { waitForDueJobs } from "@bothways/test/server/jobs";
import {
  createActiveGoal,
  createCheckIn,
  createPairedCouple,
  leaveCouple,
  sendMessage,
  startLiveSession,
  updateGoal,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { startTestServer } from "@bothways/test/server/testServer";
import { afterAll, expect, test, vi } from "vitest";

vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
const server = await startTestServer({ settings: { databasePoolSize: 4 } });
const replica = await server.startReplica();
afterAll(async () => {
  await server.close();
  vi.useRealTimers();
});

const { alex, sam } = await createPairedCouple(server);
const goal = await createActiveGoal(alex, sam);

/** Opens a stream on the server that takes no writes, once earlier changes have been published. */
const openReplicaStream = async (user) => {
  await waitForDueJobs(server.context);
  return openEventStream(replica, user);
};

test.each([
  ["checkIns", () => createCheckIn(alex, goal)],
  ["gifts", () => wrapGift(alex)],
  ["goals", () => updateGoal(alex, goal, { title: "Write" })],
  ["liveSessions", () => startLiveSession(alex, goal)],
  ["couple", () => alex.callRoute("updateMe", { body: { displayName: "Alexis" } })],
])(
  "a change to %s on one server reaches the partner's stream on another",
  async (topic, makeChange) => {
    const stream = await openReplicaStream(sam);

    await makeChange();

    expect((await stream.readEvent()).data.topics).toContain(topic);
  },
);

test("every stream of both partners gets an event that names only the topic", async () => {
  const streams = await Promise.all([alex, sam, sam].map(openReplicaStream));

  await sendMessage(alex, sam, { text: "One chapter?" });

  for (const stream of streams) {
    expect(await stream.readEvent()).toEqual({ name: "change", data: { topics: ["messages"] } });
  }
});

test("another couple's stream gets nothing", async () => {
  const others = await createPairedCouple(server);
  const stream = await openReplicaStream(others.sam);

  await createCheckIn(alex, goal);
  await waitForDueJobs(server.context);
  await sendMessage(others.alex, others.sam);

  expect((await stream.readEvent()).data.topics).toEqual(["messages"]);
});

test("the partner who stays is told of a split", async () => {
  const members = await createPairedCouple(server);
  const stream = await openReplicaStream(members.sam);

  await leaveCouple(members.alex);

  expect((await stream.readEvent()).data.topics).toContain("couple");
});

test("a week that closes on the server's clock is announced", async () => {
  const stream = await openReplicaStream(sam);

  await server.setTime("2027-01-18T00:00:00Z");

  expect((await stream.readEvent()).data.topics).toContain("goals");
});

test("signing out ends the session's stream", async () => {
  const { sam: user } = await createPairedCouple(server);
  await user.callRoute("updateMe", { body: { pushToken: null } });
  const stream = await openReplicaStream(user);

  await user.callRoute("signOut");

  await expect(stream.readEvent()).rejects.toThrow();
});

test("an idle stream gets a comment after 20 seconds", async () => {
  await waitForDueJobs(server.context);
  const { body } = await fetch(`${replica.url}/events`, {
    headers: { Authorization: `Bearer ${sam.token}` },
  });
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  await reader.read();

  vi.advanceTimersByTime(20_000);

  expect((await reader.read()).value).toBe(":\n\n");
});
