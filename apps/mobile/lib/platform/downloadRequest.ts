export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  onProgress: (receivedBytes: number) => void;
};
