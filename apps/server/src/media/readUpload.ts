import { promisify } from "node:util";

import { ApiError, createFieldError } from "@bothways/core/errors";
import { MAX_UPLOAD_MEGABYTES } from "@bothways/core/limits";
import multer from "multer";

import type { HttpExchange } from "../http/handlers";

const limits = {
  fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024,
  files: 1,
  fields: 8,
  fieldSize: 1024,
};
const parseMultipart = promisify(multer({ limits }).single("file"));

const createMissingFileError = () =>
  createFieldError("file", "Send one picture, in the field named file.");

export const readUpload = async ({ request, response }: HttpExchange) => {
  await parseMultipart(request, response).catch((error: unknown) => {
    const isTooLarge = error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE";
    throw isTooLarge ? new ApiError("fileTooLarge") : createMissingFileError();
  });
  if (!request.file) throw createMissingFileError();
  return request.file.buffer;
};
