import type { ClientConfig } from "pg";

/** pg options for every connection of a running server, so that none waits for ever on a lost database. */
export const SERVER_CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  statement_timeout: 8000,
  // Enforced by the client, for a network that drops packets without resetting the connection.
  query_timeout: 10_000,
  // Only in pipeline mode does pg close a connection whose query timed out. Otherwise it returns to
  // the pool with its transaction open, and a later request's write would never be committed.
  pipeline: true,
  // Releases the row locks of a transaction whose client can no longer reach the database.
  idle_in_transaction_session_timeout: 15_000,
} satisfies ClientConfig;
