import sharp from "sharp";

import { createUploadForm } from "./apiClient";
import { createCheckIn, sendMessage, type TestUser, updateCheckIn } from "./scenarios";

/** Returns a sharp pipeline for an image of one colour. */
export const createImage = ({ width = 8, height = 6, background = "teal" } = {}) =>
  sharp({ create: { width, height, background, channels: 4 } });

/** Uploads `bytes`, by default a small JPEG, and returns the media key. */
export const uploadImage = async (user: TestUser, bytes?: Uint8Array) => {
  const body = createUploadForm(bytes ?? (await createImage().jpeg().toBuffer()));
  return (await user.callRoute("uploadMedia", { body })).mediaKey;
};

export const sendPicture = async (sender: TestUser, recipient: TestUser, bytes?: Uint8Array) =>
  sendMessage(sender, recipient, { kind: "picture", mediaKey: await uploadImage(sender, bytes) });

export const createPhotoCheckIn = async (owner: TestUser, goal: { id: string }, fields = {}) => {
  const checkIn = await createCheckIn(owner, goal, fields);
  return updateCheckIn(owner, checkIn, { photoKey: await uploadImage(owner) });
};
