import { Disk } from "flydrive";
import { FSDriver } from "flydrive/drivers/fs";

export const createDirectoryStorage = (directory: string) =>
  new Disk(new FSDriver({ location: directory, visibility: "private" }));
