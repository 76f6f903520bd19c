/** A failure that the developer can fix. Its message holds the remedy and is printed without a stack. */
export class SetupError extends Error {}

type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

const SHUTDOWN_TIMEOUT_MS = 5000;

/** Runs `command` until it ends, fails or a signal arrives; then runs its cleanups, in reverse order, and exits. */
export const runCommand = async (command: (addCleanup: AddCleanup) => Promise<void>) => {
  const cleanups: Cleanup[] = [];
  let isStopping = false;

  const stopCommand = async (exitCode: number) => {
    // Ctrl-C arrives more than once: from the terminal, and relayed by npm and tsx.
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    for (const cleanup of cleanups.toReversed()) await cleanup();
    process.exit(exitCode);
  };

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopCommand(0));

  try {
    await command((cleanup) => cleanups.push(cleanup));
    await stopCommand(0);
  } catch (error) {
    if (!isStopping) console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    await stopCommand(1);
  }
};
