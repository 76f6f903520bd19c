const POSTGRES_DEFAULT_PORT = "5432";
const isMacOs = process.platform === "darwin";

const START_COMMAND = isMacOs ? "brew services start postgresql" : "sudo service postgresql start";

// Homebrew makes the system user a superuser; Linux packages make only the `postgres` user one.
const SUPERUSER_PSQL_COMMAND = isMacOs ? "psql" : "sudo -u postgres psql";

/** Returns the explanation and the command that fix `error`, or undefined if it is not a known setup failure. */
export const findDatabaseRemedy = (error: NodeJS.ErrnoException, databaseUrl: string) => {
  const url = new URL(databaseUrl);
  const role = decodeURIComponent(url.username);
  const name = decodeURIComponent(url.pathname.slice(1));
  const port = url.port || POSTGRES_DEFAULT_PORT;
  const address = `${url.hostname}:${port}`;
  const formatSuperuserCommand = (sql: string) =>
    `${SUPERUSER_PSQL_COMMAND} -p ${port} -d postgres -c '${sql}'`;
  const formatRunCommand = (credentials: string, host = address) =>
    `DATABASE_URL=postgres://${credentials}@${host}${url.pathname} npm run ${process.env.npm_lifecycle_event ?? "dev"}`;

  const remedies = [
    {
      // 57P03 is cannot_connect_now.
      pattern: /^(ECONN\w+|ENOTFOUND|EAI_AGAIN|ENOENT|E\w+UNREACH|57P03) |timeout|terminated/,
      text: `PostgreSQL isn't answering at ${address}. Start it:

  ${START_COMMAND}

Or name another server:

  ${formatRunCommand("USER:PASSWORD", "HOST:PORT")}`,
    },
    {
      // 28P01 is invalid_password, which is also the answer for an unknown role. pg itself
      // throws the SASL error when the URL has no password.
      pattern: /^28P01 |SASL/,
      text: `PostgreSQL needs the right password for the role "${role}". Give it:

  ${formatRunCommand(`${url.username}:PASSWORD`)}

If the role doesn't exist yet, create it first:

  ${formatSuperuserCommand(`CREATE ROLE "${role}" LOGIN CREATEDB`)} -c '\\password "${role}"'`,
    },
    {
      pattern: /^28000 .*does not exist/,
      text: `PostgreSQL has no role "${role}". Create it:

  ${formatSuperuserCommand(`CREATE ROLE "${role}" LOGIN CREATEDB`)}`,
    },
    {
      // invalid_authorization_specification: pg_hba.conf, ident or NOLOGIN.
      pattern: /^28000 /,
      text: `PostgreSQL refused the role "${role}": ${error.message}. Name a role that it accepts:

  ${formatRunCommand("USER:PASSWORD")}`,
    },
    {
      pattern: /^42501 .*create database/,
      text: `The role "${role}" may not create the database "${name}". Allow it:

  ${formatSuperuserCommand(`ALTER ROLE "${role}" CREATEDB`)}`,
    },
    {
      // insufficient_privilege, in a database that another role owns.
      pattern: /^42501 /,
      text: `The role "${role}" may not write to the database "${name}". Make it the owner:

  ${formatSuperuserCommand(`ALTER DATABASE "${name}" OWNER TO "${role}"`)}`,
    },
  ];
  return remedies.find(({ pattern }) => pattern.test(`${error.code} ${error.message}`))?.text;
};
