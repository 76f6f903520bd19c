import axios from "axios";

import { ConnectionError } from "../errors";
import type { DownloadRequest } from "./downloadRequest";

export const downloadFile = async ({ url, headers, fileName, onProgress }: DownloadRequest) => {
  const response = await axios
    .get<Blob>(url, {
      headers,
      responseType: "blob",
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    })
    .catch((cause: unknown) => {
      throw new ConnectionError(cause);
    });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(response.data);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};
