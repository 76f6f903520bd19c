import { readdir, rename, rm, writeFile } from "node:fs/promises";

import { expect, test } from "vitest";

import { createPhotoCheckIn } from "../../server/images";
import { createDeployment } from "../deployment";
import {
  closeAfterTest,
  createGrantedCouple,
  fetchCheckInPhoto,
  requestUpload,
  waitForEmptyQueue,
} from "../scenarios";
import { startCheckInLoad } from "./checkInLoad";

/** Stores a photo, and then replaces the media directory with a file, so that every access fails. */
const startStorageOutage = async () => {
  const deployment = closeAfterTest(await createDeployment());
  const server = await deployment.startServer();
  const couple = await createGrantedCouple(deployment, server);
  const checkIn = await createPhotoCheckIn(couple.alex, couple.goal);
  const { mediaDirectory } = deployment;
  await rename(mediaDirectory, `${mediaDirectory}.offline`);
  await writeFile(mediaDirectory, "");

  const endOutage = async () => {
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}.offline`, mediaDirectory);
  };
  return { deployment, server, ...couple, checkIn, endOutage };
};

test("an upload answers 503 until the media directory is back", async () => {
  const { alex, endOutage } = await startStorageOutage();

  expect(await requestUpload(alex)).toMatchObject({
    status: 503,
    body: { error: { code: "storageUnavailable" } },
  });
  await endOutage();
  expect((await requestUpload(alex)).body).toEqual({ mediaKey: expect.any(String) });
});

test("a photo answers 503 until the media directory is back", async () => {
  const { sam, checkIn, endOutage } = await startStorageOutage();

  expect((await fetchCheckInPhoto(sam, checkIn)).status).toBe(503);
  await endOutage();
  expect((await fetchCheckInPhoto(sam, checkIn)).status).toBe(200);
});

test("check-ins succeed without the media directory", async () => {
  const { deployment, server } = await startStorageOutage();

  const load = await startCheckInLoad(deployment, server);
  await load.waitForProgress();
  await load.stop();

  expect([...load.failures]).toEqual([]);
});

test("a photo deleted during the outage is erased afterwards", async () => {
  const { deployment, server, alex, checkIn, endOutage } = await startStorageOutage();

  await alex.callRoute("deleteCheckIn", { params: { id: checkIn.id } });
  await server.waitForOutput("job failed");
  await endOutage();
  await waitForEmptyQueue(deployment);

  const entries = await readdir(deployment.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
});
