const os = require("node:os");
const { Client, escapeIdentifier } = require("pg");

const DEFAULT_DATABASE_NAME = "stamplet_dev";
const CONNECTION_TIMEOUT_MS = 10_000;

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the "postgres" database of the server that `databaseUrl` names. */
async function runMaintenanceQuery(databaseUrl, sql, parameters) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS
  });
  try {
    await client.connect();
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

/**
 * Resolves to DATABASE_URL, or else to the first working address of a typical local install:
 * Docker and Linux packages create the role "postgres", Homebrew and Postgres.app the user's own.
 */
async function resolveDatabaseUrl() {
  const localUrls = ["postgres:postgres", os.userInfo().username].map(
    (credentials) => `postgres://${credentials}@127.0.0.1:5432/${DEFAULT_DATABASE_NAME}`
  );
  const failures = [];
  for (const databaseUrl of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : localUrls) {
    if (!URL.canParse(databaseUrl)) {
      throw new Error("DATABASE_URL must have the form postgres://user:password@host:port/name");
    }
    try {
      await runMaintenanceQuery(databaseUrl, "SELECT 1");
      return databaseUrl;
    } catch (error) {
      const { username, host } = new URL(databaseUrl);
      failures.push(`  ${username}@${host}: ${error.message || error.code}`);
    }
  }
  throw new Error(
    `cannot connect to PostgreSQL:\n${failures.join("\n")}\n` +
      "Start PostgreSQL, or set DATABASE_URL to a role that can create databases, such as\n" +
      `  postgres://user:password@127.0.0.1:5432/${DEFAULT_DATABASE_NAME}`
  );
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const existenceQuery = "SELECT 1 FROM pg_database WHERE datname = $1";
  const { rowCount } = await runMaintenanceQuery(databaseUrl, existenceQuery, [name]);
  if (rowCount === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

async function dropDatabase(databaseUrl) {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
}

module.exports = { createDatabaseIfMissing, dropDatabase, replaceDatabaseName, resolveDatabaseUrl };
