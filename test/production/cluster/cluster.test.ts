import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";

import { createS3Storage } from "@bothways/server/lib/storage";
import { readMediaFile } from "@bothways/server/media/files";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";

import { createApiClient } from "../../server/apiClient";
import { createPhotoCheckIn } from "../../server/images";
import { createCheckIn } from "../../server/scenarios";
import { createDeployment } from "../deployment";
import { type NetworkFault, startFaultProxy } from "../faultProxy";
import {
  connectUser,
  createGrantedCouple,
  fetchCheckInPhoto,
  recordEvents,
  requestSignInMail,
  requestUpload,
  waitForEmptyQueue,
} from "../scenarios";

const { S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
if (!S3_ENDPOINT || !S3_BUCKET || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
  throw new Error(
    "Set S3_ENDPOINT (http://), S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY. See docs/running.md.",
  );
}

const bucket = await createS3Storage({
  endpoint: S3_ENDPOINT,
  bucket: S3_BUCKET,
  region: "us-east-1",
  credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
});
const storeProxy = await startFaultProxy(S3_ENDPOINT);
afterAll(storeProxy.close);
const deployment = await createDeployment({
  S3_ENDPOINT: storeProxy.url,
  S3_BUCKET,
  S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY,
});
afterAll(deployment.close);
const [firstApi, secondApi] = await Promise.all([
  deployment.startServer({ PROCESS_ROLE: "api" }),
  deployment.startServer({ PROCESS_ROLE: "api" }),
  deployment.startServer({ PROCESS_ROLE: "jobs" }),
]);
const couple = await createGrantedCouple(deployment, firstApi);
const samOnSecondApi = connectUser(secondApi, couple.sam);

test("a photo uploaded to one process is served by the other, from the bucket", async () => {
  const response = await fetchCheckInPhoto(
    samOnSecondApi,
    await createPhotoCheckIn(couple.alex, couple.goal),
  );

  expect(response.url).toContain(secondApi.url);
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    width: 8,
    height: 6,
  });
  expect(existsSync(deployment.mediaDirectory)).toBe(false);
});

test("the job process erases a deleted photo from the bucket", async () => {
  const { id, photoKey } = await createPhotoCheckIn(couple.alex, couple.goal);
  const readPhoto = () => readMediaFile(bucket, String(photoKey), "full");
  await readPhoto();

  await couple.alex.callRoute("deleteCheckIn", { params: { id } });
  await waitForEmptyQueue(deployment);

  await expect(readPhoto()).rejects.toMatchObject({ cause: { cause: { name: "NoSuchKey" } } });
});

test("a check-in on one process reaches an event stream on the other", async () => {
  await waitForEmptyQueue(deployment);
  const events = await recordEvents(secondApi, couple.sam);

  await createCheckIn(couple.alex, couple.goal);

  await expect.poll(() => events.text).toContain("checkIns");
});

test("a check-in sent to both processes at once is stored once", async () => {
  const fields = { id: randomUUID(), note: "Sent twice" };

  await Promise.all([
    createCheckIn(couple.alex, couple.goal, fields),
    createCheckIn(connectUser(secondApi, couple.alex), couple.goal, fields),
  ]);

  const { items } = await samOnSecondApi.callRoute("listCheckIns");
  expect(items.filter((checkIn) => checkIn.note === fields.note)).toHaveLength(1);
});

test("the sign-in mail limit reached on one process holds on the other", async () => {
  for (let count = 0; count < 5; count += 1)
    expect((await requestSignInMail(firstApi)).status).toBe(202);

  expect((await requestSignInMail(secondApi)).status).toBe(429);
});

test("a sign-in code sent by one process is accepted by the other", async () => {
  const email = "robin@example.com";
  await requestSignInMail(firstApi, email);
  const [mail] = deployment.mailbox.listMails(email);

  const { body } = await createApiClient(secondApi.url).sendRequest("verifySignIn", {
    body: { email, code: mail?.code },
  });

  expect(body).toMatchObject({ token: expect.any(String) });
});

test.each<NetworkFault>(["reset", "blackHole"])(
  "store fault %s answers uploads and photos with 503 until it ends",
  async (fault) => {
    const checkIn = await createPhotoCheckIn(couple.alex, couple.goal);
    const getStatuses = async () => {
      const [upload, photo] = await Promise.all([
        requestUpload(couple.alex),
        fetchCheckInPhoto(samOnSecondApi, checkIn),
      ]);
      return { upload: upload.status, photo: photo.status };
    };
    const healthyStatuses = await getStatuses();

    storeProxy.setFault(fault);
    expect(await getStatuses()).toEqual({ upload: 503, photo: 503 });
    storeProxy.clearFault();

    await expect.poll(getStatuses).toEqual(healthyStatuses);
  },
);
