import { createUploadForm } from "@bothways/test/server/apiClient";
import { createImage, sendPicture } from "@bothways/test/server/images";
import { createPairedCouple } from "@bothways/test/server/scenarios";
import { startTestServer } from "@bothways/test/server/testServer";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";

const server = await startTestServer();
afterAll(server.close);
const { alex, sam } = await createPairedCouple(server);

const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

const fetchImage = async (url) => sharp(await (await fetch(url)).arrayBuffer());
const postUpload = (bytes) => alex.sendRequest("uploadMedia", { body: createUploadForm(bytes) });

/** Sends `image` as a picture and returns it as the server stored it. */
const roundTripImage = async (image) =>
  fetchImage((await sendPicture(alex, sam, await image.toBuffer())).mediaUrl);

const readPixel = async (image, left, top) => [
  ...(await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

/** A 64×32 image whose top left corner has a 16×16 square of `colour`. */
const createMarkedImage = async ({ background, colour }) => {
  const input = await createImage({ width: 16, height: 16, background: colour }).png().toBuffer();
  return createImage({ width: 64, height: 32, background }).composite([{ input, left: 0, top: 0 }]);
};

test("a 4032×3024 photo with EXIF orientation 6 is stored at 1200×1600", async () => {
  const photo = createImage({ width: 4032, height: 3024 }).withMetadata({ orientation: 6 }).jpeg();

  expect(await (await roundTripImage(photo)).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test.each([
  [1, 0, 0],
  [2, 63, 0],
  [3, 63, 31],
  [4, 0, 31],
  [5, 0, 0],
  [6, 31, 0],
  [7, 31, 63],
  [8, 0, 63],
])("EXIF orientation %i moves the first pixel to (%i, %i)", async (orientation, left, top) => {
  const photo = await createMarkedImage({ background: "black", colour: "white" });

  const stored = await roundTripImage(photo.withMetadata({ orientation }).jpeg());

  expect(await readPixel(stored, left, top)).toEqual([255, 255, 255]);
});

test.each(["jpeg", "png", "webp"])(
  "a small %s keeps its size and loses its location",
  async (format) => {
    const photo = createImage({ width: 800, height: 600 })
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
      .toFormat(format);
    expect(await sharp(await photo.toBuffer()).metadata()).toHaveProperty("exif");

    const metadata = await (await roundTripImage(photo)).metadata();

    expect(metadata).toMatchObject({ width: 800, height: 600 });
    for (const name of ["exif", "xmp", "iptc", "orientation"])
      expect(metadata).not.toHaveProperty(name);
  },
);

test("a drawing stays a PNG with its exact pixels, whatever its file name", async () => {
  const drawing = await createMarkedImage({ background: "transparent", colour: "#5fd0c5" });

  const stored = await roundTripImage(drawing.png());

  expect((await stored.metadata()).format).toBe("png");
  expect(await readPixel(stored, 15, 15)).toEqual([0x5f, 0xd0, 0xc5, 255]);
  expect(await readPixel(stored, 16, 16)).toEqual([0, 0, 0, 0]);
});

test.each([
  [
    { width: 1600, height: 1200 },
    { width: 480, height: 360 },
  ],
  [
    { width: 10_000, height: 1 },
    { width: 480, height: 1 },
  ],
])("the thumbnail of %j is %j", async (size, expectedSize) => {
  const { thumbnailUrl } = await sendPicture(alex, sam, await createImage(size).jpeg().toBuffer());

  expect(await (await fetchImage(thumbnailUrl)).metadata()).toMatchObject(expectedSize);
});

test("a HEIC file named .jpg gets 415 with the cause", async () => {
  const fileTypeBox = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");

  const { status, body } = await postUpload(fileTypeBox);

  expect(status).toBe(415);
  expect(body.error.message).toContain("HEIC");
});

test.each([
  ["a text file", Buffer.from("Shopping list")],
  ["an empty file", Buffer.alloc(0)],
  ["an SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ["a GIF", await createImage().gif().toBuffer()],
])("%s named .jpg gets 415", async (_name, bytes) => {
  expect(await postUpload(bytes)).toMatchObject({
    status: 415,
    body: { error: { code: "imageUnsupported" } },
  });
});

test.each(["jpeg", "png", "webp"])("a truncated %s gets 415", async (format) => {
  const noise = { type: "gaussian", mean: 128, sigma: 30 };
  const bytes = await sharp({ create: { width: 200, height: 200, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();

  for (const length of [100, bytes.length / 2, bytes.length * 0.95]) {
    expect(await postUpload(bytes.subarray(0, length))).toMatchObject({
      status: 415,
      body: { error: { code: "imageCorrupt" } },
    });
  }
});

test("a file of exactly 20 MB is accepted", async () => {
  const paddedPhoto = Buffer.concat([await createImage().jpeg().toBuffer()], MAX_UPLOAD_BYTES);

  expect((await postUpload(paddedPhoto)).status).toBe(200);
});

test("a file over 20 MB gets 413 with the limit", async () => {
  const { status, body } = await postUpload(Buffer.alloc(MAX_UPLOAD_BYTES + 1));

  expect(status).toBe(413);
  expect(body.error.message).toContain("20 MB");
});

test("an image whose header declares over 64 megapixels gets 413 without being decoded", async () => {
  const bytes = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf("ffc0", "hex");
  bytes.writeUInt16BE(8000, frameHeaderOffset + 5);
  bytes.writeUInt16BE(8001, frameHeaderOffset + 7);

  const { status, body } = await postUpload(bytes);

  expect(status).toBe(413);
  expect(body.error.message).toContain("64 megapixels");
});

test.each([
  ["an empty form", { body: new FormData() }],
  ["a JSON body", { body: { file: "photo.jpg" } }],
  [
    "a malformed form",
    { body: "text", headers: { "Content-Type": "multipart/form-data; boundary=x" } },
  ],
])("%s gets 400 for the field file", async (_name, request) => {
  const { status, body } = await alex.sendRequest("uploadMedia", request);

  expect(status).toBe(400);
  expect(body.error.fields).toHaveProperty("file");
});
