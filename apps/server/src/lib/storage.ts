import { Disk } from "flydrive";
import { FSDriver } from "flydrive/drivers/fs";

// By default the AWS SDK has no timeout.
const S3_TIMEOUT_MS = 5000;

export const createDirectoryStorage = (directory: string) =>
  new Disk(new FSDriver({ location: directory, visibility: "private" }));

type S3Settings = {
  endpoint: string;
  bucket: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
};

export const createS3Storage = async (settings: S3Settings) => {
  // Imported on demand, so that a server with a media directory does not hold the AWS SDK in memory.
  const { S3Driver } = await import("flydrive/drivers/s3");
  return new Disk(
    new S3Driver({
      ...settings,
      visibility: "private",
      // Self-hosted stores seldom have ACLs, the newer checksums or a DNS name for each bucket.
      supportsACL: false,
      requestChecksumCalculation: "WHEN_REQUIRED",
      forcePathStyle: true,
      maxAttempts: 2,
      requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
    }),
  );
};
