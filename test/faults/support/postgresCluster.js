import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Client } from "pg";
import { findFreePorts, startService } from "./processes";

export const FAST_SHUTDOWN_SIGNAL = "SIGINT";
/** Skips the checkpoint and drops unwritten WAL, so the next start runs crash recovery. */
export const IMMEDIATE_SHUTDOWN_SIGNAL = "SIGQUIT";

// With the default 200 ms, the WAL writer would hide a commit that was acknowledged before its flush.
const WAL_WRITER_OPTION = "--wal_writer_delay=10s";

const readOutput = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, { encoding: "utf8" }).trim();

export function getPostgresProgramPath(name) {
  return path.join(readOutput("pg_config", "--bindir"), name);
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  const userName = process.getuid() === 0 ? "postgres" : os.userInfo().username;
  const [uid, gid] = ["-u", "-g"].map((flag) => Number(readOutput("id", flag, userName)));
  return { uid, gid };
}

/** Runs one statement on a new connection, and resolves to its rows. */
export async function runQuery(databaseUrl, sql, parameters) {
  const client = new Client(databaseUrl);
  try {
    await client.connect();
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Starts a PostgreSQL server in a temporary directory, on a free loopback port. */
export async function startPostgresCluster() {
  const owner = getClusterOwner();
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "stamplet-postgres-"));
  fs.chownSync(directory, owner.uid, owner.gid);
  const password = randomUUID();
  fs.writeFileSync(path.join(directory, "password"), password);
  const spawnOptions = { ...owner, cwd: directory };
  const initOptions = ["--username=postgres", "--auth=scram-sha-256", "--pwfile=password"];
  execFileSync(
    getPostgresProgramPath("initdb"),
    ["--pgdata=data", "--no-sync", "--no-locale", "--encoding=UTF8", ...initOptions],
    spawnOptions
  );
  const [port] = await findFreePorts(1);
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  let stopProcess;

  async function startProcess() {
    stopProcess = await startService(
      getPostgresProgramPath("postgres"),
      ["-D", "data", "-h", "127.0.0.1", "-p", String(port), "-k", directory, WAL_WRITER_OPTION],
      spawnOptions,
      () => runQuery(url, "SELECT 1")
    );
  }

  await startProcess();
  return {
    url,
    startProcess,
    stopProcess: (signal) => stopProcess(signal),
    async stop() {
      await stopProcess(IMMEDIATE_SHUTDOWN_SIGNAL);
      fs.rmSync(directory, { recursive: true });
    }
  };
}
