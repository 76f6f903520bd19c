import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createTemporaryDatabase } from "../server/database";
import { startMailbox } from "../standIns/mailbox";
import {
  type Command,
  findFreePort,
  getBuiltEntry,
  type SpawnedProcess,
  spawnProcess,
  type Variables,
} from "./serverProcess";

// As in `npm start`.
const HEAP_LIMIT_OPTION = "--max-old-space-size=1024";

/**
 * Sets up what the built server needs: a database migrated by the built command, a mailbox and a media
 * directory. `sharedVariables` apply to every process of the deployment.
 */
export const createDeployment = async (sharedVariables: Variables = {}) => {
  const serverCommand: Command = [process.execPath, HEAP_LIMIT_OPTION, getBuiltEntry("main.js")];
  const directory = await mkdtemp(join(tmpdir(), "bothways-deployment-"));
  const mediaDirectory = join(directory, "media");
  const database = await createTemporaryDatabase();
  const mailbox = await startMailbox();
  const processes: SpawnedProcess[] = [];
  const defaultVariables = {
    DATABASE_URL: database.url,
    PUBLIC_URL: "http://127.0.0.1",
    SECRET_KEY: randomBytes(32).toString("hex"),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: "Bothways <hello@bothways.test>",
    MEDIA_DIR: mediaDirectory,
  };

  const spawnCommand = async (command: Command, variables: Variables) => {
    const child = await spawnProcess({
      command,
      parentDirectory: directory,
      variables: { ...defaultVariables, ...sharedVariables, ...variables },
    });
    processes.push(child);
    return child;
  };

  /** Runs the built `cli.js` to its end. */
  const runCli = async (args: string[], variables: Variables = {}) => {
    const cli = await spawnCommand([process.execPath, getBuiltEntry("cli.js"), ...args], variables);
    return { exitCode: await cli.exited, output: await cli.readOutput() };
  };

  /** Starts the built server on `PORT` or a free port. Rejects with its output if it exits instead. */
  const startServer = async (variables: Variables = {}, command = serverCommand) => {
    const port = variables.PORT ?? String(await findFreePort());
    const url = `http://127.0.0.1:${port}`;
    // Readiness is read from the log, so the level cannot be raised.
    const server = await spawnCommand(command, {
      PUBLIC_URL: url,
      ...variables,
      PORT: port,
      LOG_LEVEL: "info",
    });
    await server.waitForOutput("server started");
    return { ...server, url, port, mailbox };
  };

  const close = async () => {
    await Promise.all(processes.map((child) => child.stop("SIGKILL")));
    await Promise.all([mailbox.close(), database.drop(), rm(directory, { recursive: true })]);
  };

  const migration = await runCli(["migrate"]);
  if (migration.exitCode !== 0) {
    await close();
    throw new Error(`The migration failed:\n${migration.output}`);
  }
  return { database, directory, mediaDirectory, mailbox, runCli, startServer, close };
};

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ServerProcess = Awaited<ReturnType<Deployment["startServer"]>>;
