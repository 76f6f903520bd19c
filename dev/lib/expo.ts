import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { setTimeout as delay } from "node:timers/promises";
import { promisify } from "node:util";

import { SetupError } from "./command";
import { DEV_DIRECTORY } from "./environment";

const READY_POLL_INTERVAL_MS = 200;

type ExpoOptions = {
  port: number;
  /** Serves development builds on the local network, and gives Expo the terminal for its QR code. */
  lan?: { address: string; apiUrl: string };
};

const spawnExpo = ({ port, lan }: ExpoOptions) => {
  const args = ["start", "--dev-client", "--port", String(port)];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  if (lan) {
    return spawn("expo", [...args, "--lan"], {
      cwd: DEV_DIRECTORY,
      env: { ...env, EXPO_PUBLIC_API_URL: lan.apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lan.address },
      stdio: "inherit",
    });
  }

  const child = spawn("expo", [...args, "--localhost"], {
    cwd: DEV_DIRECTORY,
    env: { ...env, EXPO_PUBLIC_API_URL: "", EXPO_UNSTABLE_HEADLESS: "1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  // Expo's own address serves the app without its API, so it is not shown.
  createInterface(child.stdout).on("line", (line) => {
    if (!line.startsWith("Waiting on")) console.log(line);
  });
  return child;
};

/** Starts Expo's development server for the entry in `dev/app`. */
export const startExpo = async (options: ExpoOptions) => {
  // Copies CanvasKit, and generates the theme's CSS, which the page needs before Metro's first bundle.
  await promisify(execFile)("npm", ["run", "generate"], { cwd: DEV_DIRECTORY });
  const url = `http://localhost:${options.port}`;
  const child = spawnExpo(options);
  const exited = once(child, "exit");

  const isResponding = () =>
    fetch(`${url}/status`).then(
      (response) => response.ok,
      () => false,
    );

  const waitUntilExit = async () => {
    const [exitCode, signal] = await exited;
    if (exitCode !== 0)
      throw new SetupError(`Expo stopped (${signal ?? `exit code ${exitCode}`}).`);
  };

  const pollUntilResponding = async () => {
    while (!(await isResponding())) await delay(READY_POLL_INTERVAL_MS);
  };

  return {
    url,
    waitUntilReady: () => Promise.race([pollUntilResponding(), waitUntilExit()]),
    waitUntilExit,
    stop: async () => {
      child.kill();
      await exited;
    },
  };
};
