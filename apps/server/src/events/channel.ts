import type { ChangeTopic } from "@bothways/core/contract/events";
import { SERVER_CONNECTION_OPTIONS } from "@bothways/db/connectionOptions";
import { Client } from "pg";
import type { Logger } from "pino";
import type { DataSource } from "typeorm";

const CHANNEL_NAME = "bothways_changes";
const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 5000;

export type Change = {
  userIds: string[];
  topics: ChangeTopic[];
  /** Ends the users' streams, so that only those with a valid session reconnect. */
  endsStreams?: boolean;
};

export const publishChanges = async (database: DataSource, changes: Change[]) => {
  const payloads = changes.map((change) => JSON.stringify(change));
  await database.query(`SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload`, [
    CHANNEL_NAME,
    payloads,
  ]);
};

type SubscriptionOptions = {
  databaseUrl: string;
  logger: Logger;
  onChange: (change: Change) => void;
  /** Changes published while the connection was down are lost. */
  onReconnect: () => void;
};

/** Listens for the changes of every server process, on a connection of its own. Returns the stop function. */
export const subscribeToChanges = async ({
  databaseUrl,
  logger,
  onChange,
  onReconnect,
}: SubscriptionOptions) => {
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
    client.on("notification", ({ payload }) => payload && onChange(JSON.parse(payload)));
    client.once("end", () => {
      if (!isStopped)
        reconnectTimer = setTimeout(
          () => connectClient().then(onReconnect, handleFailure),
          RECONNECT_DELAY_MS,
        );
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL_NAME}`);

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
