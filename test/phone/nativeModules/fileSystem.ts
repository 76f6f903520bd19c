// expo-file-system over the real file system. As on a phone, a missing parent or source throws.
import { constants, copyFileSync, existsSync, mkdirSync, rmSync, writeFileSync } from "node:fs";

import { assertDiskHasSpace, getContainerPath, toFilePath, toFileUri } from "../device";
import { authenticateStream } from "./network";

class FileSystemEntry {
  readonly uri: string;

  constructor(...parts: (string | FileSystemEntry)[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }

  get exists() {
    return existsSync(toFilePath(this.uri));
  }

  delete() {
    rmSync(toFilePath(this.uri), { recursive: true });
  }
}

export class Directory extends FileSystemEntry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Directory already exists: ${this.uri}`);
    mkdirSync(toFilePath(this.uri), { recursive: intermediates });
  }
}

type DownloadOptions = { headers: Record<string, string>; idempotent?: boolean };

export class File extends FileSystemEntry {
  /** The downloaded content names `url` and the user whom the server authenticated. */
  static async downloadFileAsync(url: string, destination: File, options: DownloadOptions) {
    if (destination.exists && !options.idempotent)
      throw new Error(`Destination already exists: ${destination.uri}`);
    const { email } = authenticateStream(options.headers);
    // Android streams into the destination, so a failed write leaves a partial file.
    writeFileSync(toFilePath(destination.uri), "");
    destination.write(`${url} for ${email}`);
    return destination;
  }

  write(content: string | Uint8Array) {
    assertDiskHasSpace();
    writeFileSync(toFilePath(this.uri), content);
  }

  async copy(destination: File) {
    assertDiskHasSpace();
    copyFileSync(toFilePath(this.uri), toFilePath(destination.uri), constants.COPYFILE_EXCL);
  }
}

export const Paths = {
  get cache() {
    return new Directory(toFileUri(getContainerPath("cache")));
  },
  get document() {
    return new Directory(toFileUri(getContainerPath("documents")));
  },
};
