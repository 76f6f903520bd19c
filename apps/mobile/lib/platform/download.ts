import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { ConnectionError } from "../errors";
import type { DownloadRequest } from "./downloadRequest";
import { createTemporaryFile } from "./files";

/** Streams the file to disk and opens the share sheet, from which the user saves it. */
export const downloadFile = async ({ url, headers, fileName, onProgress }: DownloadRequest) => {
  const file = await File.downloadFileAsync(url, createTemporaryFile(fileName), {
    headers,
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  }).catch((cause: unknown) => {
    throw new ConnectionError(cause);
  });
  await shareAsync(file.uri);
};
