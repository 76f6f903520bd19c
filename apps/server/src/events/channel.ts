import type { ChangeTopic } from "@bothways/core/contract/events";
import type { DataSource } from "typeorm";

import { publishToChannel } from "../lib/postgresChannel";

export const CHANGE_CHANNEL_NAME = "bothways_changes";

export type Change = {
  userIds: string[];
  topics: ChangeTopic[];
  /** Ends the users' streams, so that only those with a valid session reconnect. */
  endsStreams?: boolean;
};

/** Sends `changes` to the event hub of every server process. */
export const publishChanges = (database: DataSource, changes: Change[]) =>
  publishToChannel(database, CHANGE_CHANNEL_NAME, changes);
