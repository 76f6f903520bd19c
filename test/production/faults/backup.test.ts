import { execFile } from "node:child_process";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

import { createTemporaryDatabase } from "../../server/database";
import { createPhotoCheckIn } from "../../server/images";
import { createCheckIn } from "../../server/scenarios";
import { createDeployment, type Deployment } from "../deployment";
import {
  closeAfterTest,
  connectUser,
  createGrantedCouple,
  fetchCheckInPhoto,
  queryDatabase,
  recordEvents,
} from "../scenarios";
import { expectStoredOnce, startCheckInLoad } from "./checkInLoad";

const runCommand = promisify(execFile);

/** Follows docs/running.md: dumps the database, copies the media, and restores to a new database. */
const backUpAndRestore = async (deployment: Deployment) => {
  const dumpPath = join(deployment.directory, "bothways.dump");
  const mediaDirectory = join(deployment.directory, "restored-media");
  await runCommand("pg_dump", ["--format=custom", `--file=${dumpPath}`, deployment.database.url]);
  await cp(deployment.mediaDirectory, mediaDirectory, { recursive: true });

  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  await runCommand("pg_restore", [
    "--no-owner",
    "--single-transaction",
    `--dbname=${database.url}`,
    dumpPath,
  ]);
  return { ...deployment, database, mediaDirectory };
};

const startServerWithPhoto = async () => {
  const deployment = closeAfterTest(await createDeployment());
  const server = await deployment.startServer();
  const couple = await createGrantedCouple(deployment, server);
  return {
    deployment,
    server,
    ...couple,
    checkIn: await createPhotoCheckIn(couple.alex, couple.goal),
  };
};

test("a restored server keeps sessions and photos, and its writes and jobs work", async () => {
  const { deployment, server, alex, sam, goal, checkIn } = await startServerWithPhoto();

  const { database, mediaDirectory } = await backUpAndRestore(deployment);
  await server.stop();
  const restoredServer = await deployment.startServer({
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDirectory,
  });

  expect((await fetchCheckInPhoto(connectUser(restoredServer, sam), checkIn)).status).toBe(200);
  const events = await recordEvents(restoredServer, sam);
  await createCheckIn(connectUser(restoredServer, alex), goal);
  await expect.poll(() => events.text).toContain("checkIns");
});

test("a backup taken during writes has week counts that match its check-ins", async () => {
  const { deployment, server } = await startServerWithPhoto();
  const load = await startCheckInLoad(deployment, server);
  await load.waitForProgress();

  const restored = await backUpAndRestore(deployment);
  await load.stop();

  const checkIns = await queryDatabase(restored, "SELECT id FROM check_ins ORDER BY id");
  expect(checkIns.length).toBeGreaterThan(1);
  await expectStoredOnce(
    restored,
    checkIns.map((checkIn) => checkIn.id),
  );
});
