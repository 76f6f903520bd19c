import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, open, readFile } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { listenOnLoopback } from "../server/loopback";

export const PROJECT_ROOT = join(import.meta.dirname, "../..");
const SERVER_BUILD_DIRECTORY = join(PROJECT_ROOT, "apps/server/dist");

const POLL_INTERVAL_MS = 25;

export type Variables = Record<string, string | undefined>;

type ProcessOptions = {
  command: [executable: string, ...args: string[]];
  /** The process gets a working directory and a log file of its own under this one. */
  parentDirectory: string;
  variables: Variables;
};

export const getBuiltEntry = (fileName: "main.js" | "cli.js") => {
  const path = join(SERVER_BUILD_DIRECTORY, fileName);
  if (!existsSync(path)) throw new Error(`${path} is missing. Run: npm run build -w apps/server`);
  return path;
};

export const findFreePort = async () => {
  const server = createServer();
  const { port } = await listenOnLoopback(server);
  await once(server.close(), "close");
  return port;
};

/** Spawns `command` with `variables` as its only settings. Its output goes to a file, as in production. */
export const spawnProcess = async ({ command, parentDirectory, variables }: ProcessOptions) => {
  const [executable, ...args] = command;
  const cwd = await mkdtemp(join(parentDirectory, "process-"));
  const logPath = join(cwd, "output.log");
  const logFile = await open(logPath, "a");
  const { PATH, HOME, PGPASSWORD } = process.env;
  const child = spawn(executable, args, {
    cwd,
    env: { PATH, HOME, PGPASSWORD, NODE_ENV: "production", ...variables },
    stdio: ["ignore", logFile.fd, logFile.fd],
  });
  const exited = once(child, "exit").then(() => child.exitCode);
  await logFile.close();

  const readOutput = () => readFile(logPath, "utf8");
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  return {
    pid: child.pid,
    /** Resolves with the exit code, which is null if a signal ended the process. */
    exited,
    isRunning,
    readOutput,
    waitForOutput: async (text: string) => {
      while (!(await readOutput()).includes(text)) {
        if (!isRunning())
          throw new Error(`The process exited before printing "${text}":\n${await readOutput()}`);
        await delay(POLL_INTERVAL_MS);
      }
    },
    stop: (signal: NodeJS.Signals = "SIGTERM") => {
      child.kill(signal);
      return exited;
    },
  };
};

export type SpawnedProcess = Awaited<ReturnType<typeof spawnProcess>>;
export type Command = ProcessOptions["command"];
