import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { UserFacingError } from "../errors";
import type { DownloadRequest } from "./downloadRequest";
import { createTemporaryFile } from "./files";

/** Streams the file to disk and opens the share sheet, from which the user saves it. */
export const downloadFile = async ({ url, headers, fileName, onProgress }: DownloadRequest) => {
  const file = createTemporaryFile(fileName);
  await File.downloadFileAsync(url, file, {
    headers,
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  }).catch((cause: unknown) => {
    // Android leaves the partial file, and reports a network error and a full disk with the same code.
    if (file.exists) file.delete();
    throw new UserFacingError(
      "The download didn't finish. Check your connection and free space, then try again.",
      { cause },
    );
  });
  await shareAsync(file.uri);
};
