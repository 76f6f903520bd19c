import { EXPORT_FILE_NAME } from "@bothways/core/contract/export";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { downloadFile } from "@/lib/platform/download";

import { useAccount } from "../contexts";

export const useExportDownload = () => {
  const { api } = useAccount();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const download = useMutation({
    mutationFn: () =>
      downloadFile({
        ...api.describeStream("downloadExport"),
        fileName: EXPORT_FILE_NAME,
        onProgress: setReceivedBytes,
      }),
    onMutate: () => setReceivedBytes(0),
  });
  return { download, receivedBytes };
};
