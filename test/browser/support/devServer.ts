import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

import type { Notice } from "@bothways/core/contract/notices";

import { createTemporaryDatabase } from "../../server/database";
import type { ReceivedMail } from "../../standIns/mailbox";

const REPOSITORY_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));

const readServerUrl = async (output: NodeJS.ReadableStream) => {
  for await (const line of createInterface(output)) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (url) return url;
  }
  throw new Error("The development server exited before printing its URL");
};

/** Starts the development server as a process, on a database of its own, serving the exported web app. */
export const startDevServer = async () => {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), "bothways-media-"));
  const webDirectory = await realpath(
    process.env.WEB_DIR ?? join(REPOSITORY_DIRECTORY, "dev/dist"),
  );
  const child = spawn(process.execPath, ["--import", "tsx", "dev/startServer.ts"], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      PORT: "0",
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDirectory,
      WEB_DIR: webDirectory,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const url = await readServerUrl(child.stdout);
  child.stdout.pipe(process.stdout);

  const callControl = async (path: string, body?: object) => {
    const init = body && {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    };
    const response = await fetch(`${url}/_dev/${path}`, init);
    if (!response.ok) throw new Error(`/_dev/${path} returned ${response.status}`);
    return response;
  };
  const readControl = async <Result>(path: string) =>
    (await (await callControl(path)).json()) as Result;

  return {
    url,
    databaseUrl: database.url,
    mailbox: {
      listMails: (to: string) => readControl<ReceivedMail[]>(`mail?${new URLSearchParams({ to })}`),
    },
    listNotices: (token: string) =>
      readControl<Notice[]>(`notices?${new URLSearchParams({ token })}`),
    setTime: (now: string | Date) => callControl("clock", { now }),
    setPurchaseOutcome: (outcome: "purchased" | "cancelled" | "failed") =>
      callControl("purchase-outcome", { outcome }),
    close: async () => {
      child.kill();
      await exited;
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
};

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
