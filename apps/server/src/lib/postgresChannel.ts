import { SERVER_CONNECTION_OPTIONS } from "@bothways/db/connectionOptions";
import { Client } from "pg";
import type { Logger } from "pino";
import type { DataSource } from "typeorm";

const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 5000;

/** Sends each of `messages` as JSON. PostgreSQL limits one message to 8,000 bytes. */
export const publishToChannel = async (
  database: DataSource,
  channelName: string,
  messages: object[],
) => {
  const payloads = messages.map((message) => JSON.stringify(message));
  await database.query(`SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload`, [
    channelName,
    payloads,
  ]);
};

type SubscriptionOptions<Message> = {
  databaseUrl: string;
  channelName: string;
  logger: Logger;
  onMessage: (message: Message) => void;
  /** Messages published while the connection was down are lost. */
  onReconnect?: () => void;
};

/** Listens to `channelName` on a connection of its own, which reconnects. Returns the stop function. */
export const subscribeToChannel = async <Message>({
  databaseUrl,
  channelName,
  logger,
  onMessage,
  onReconnect,
}: SubscriptionOptions<Message>) => {
  let client: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  const logFailure = (error: unknown) => logger.warn({ err: error }, "LISTEN connection failed");

  const handleFailure = (error: unknown) => {
    logFailure(error);
    return client.end();
  };

  const connectClient = async () => {
    client = new Client({ ...SERVER_CONNECTION_OPTIONS, connectionString: databaseUrl });
    client.on("error", logFailure);
    client.on("notification", ({ payload }) => payload && onMessage(JSON.parse(payload)));
    client.once("end", () => {
      if (!isStopped)
        reconnectTimer = setTimeout(
          () => connectClient().then(onReconnect, handleFailure),
          RECONNECT_DELAY_MS,
        );
    });
    await client.connect();
    await client.query(`LISTEN ${channelName}`);

    // A connection that only listens cannot otherwise tell a quiet database from a lost one.
    const heartbeatTimer = setInterval(
      () => client.query("SELECT 1").catch(logFailure),
      HEARTBEAT_INTERVAL_MS,
    );
    client.once("end", () => clearInterval(heartbeatTimer));
  };

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
};
