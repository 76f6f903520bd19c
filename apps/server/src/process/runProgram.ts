/** A mistake in the settings or arguments. Its message tells the operator what to correct. */
export class ConfigurationError extends Error {}

/** Runs an entry point. A failure is printed to stderr and ends the process with exit code 1. */
export const runProgram = async (program: () => Promise<unknown>) => {
  try {
    await program();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
};
