import { type DestinationStream, type LevelWithSilent, pino } from "pino";

const STACK_FRAME = /^ {4}at /;

/**
 * Keeps an error's class, code and stack frames. Its message and other properties are dropped, because
 * database, mail and push errors quote addresses, tokens and users' text.
 */
export const serializeError = (error: unknown): object => {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? "").replace(error.message, "").split("\n");
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: stackLines.filter((line) => STACK_FRAME.test(line)).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
};

export const createLogger = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino({ level, serializers: { err: serializeError } }, destination);
