import fs from "node:fs";
import path from "node:path";
import { Client } from "pg";
import { startTestServer } from "../../dev/runner/testServer";
import { createHttpTransport } from "./httpTransport";

/** Covers a cold Cargo build. */
export const REAL_SERVER_START_TIMEOUT_MS = 1_200_000;

/** Starts the Rust server, behind the same interface as the in-memory server. */
export async function startRealServer() {
  const server = await startTestServer();
  const postgres = new Client(server.databaseUrl);
  await postgres.connect();
  const getMediaDirectory = (user) => path.join(server.mediaDirectory, user.id);

  function listMediaPaths(user) {
    const directory = getMediaDirectory(user);
    fs.mkdirSync(directory, { recursive: true });
    return fs.readdirSync(directory).map((name) => path.join(directory, name));
  }

  /** A photo that waits for deletion can be deleted during a backup. */
  function readMediaFiles(user) {
    return listMediaPaths(user).flatMap((filePath) => {
      try {
        return [[filePath, fs.readFileSync(filePath)]];
      } catch {
        return [];
      }
    });
  }

  async function dumpRows(table, userColumn, user) {
    const { rows } = await postgres.query(
      `SELECT COALESCE(json_agg(${table}), '[]')::text AS json FROM ${table} WHERE ${userColumn} = $1`,
      [user.id]
    );
    return rows[0].json;
  }

  async function replaceRows(table, user, json) {
    await postgres.query(`DELETE FROM ${table} WHERE user_id = $1`, [user.id]);
    await postgres.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [json]
    );
  }

  return {
    ...createHttpTransport(server.baseUrl),
    signIn: server.signIn,
    getSentCode: server.waitForCode,
    countPhotos: (user) =>
      listMediaPaths(user).filter((filePath) => filePath.endsWith(".original.jpg")).length,

    /** Returns the function that restores the rows and media of `user` and rotates the epoch. */
    async createBackup(user) {
      const userJson = await dumpRows("users", "id", user);
      const recordsJson = await dumpRows("records", "user_id", user);
      const deletionsJson = await dumpRows("media_deletions", "user_id", user);
      const mediaFiles = readMediaFiles(user);
      return async function restoreBackup() {
        await replaceRows("media_deletions", user, "[]");
        listMediaPaths(user).forEach((filePath) => fs.rmSync(filePath, { force: true }));
        mediaFiles.forEach(([filePath, bytes]) => fs.writeFileSync(filePath, bytes));
        await replaceRows("media_deletions", user, deletionsJson);
        await replaceRows("records", user, recordsJson);
        await postgres.query(
          `UPDATE users SET revision = backup.revision, record_count = backup.record_count,
             photo_count = backup.photo_count, location_postmark = backup.location_postmark,
             onboarding_done = backup.onboarding_done
           FROM json_populate_recordset(NULL::users, $1) AS backup WHERE users.id = backup.id`,
          [userJson]
        );
        server.runCommand("rotate-sync-epoch");
      };
    },

    async stop() {
      await postgres.end();
      await server.stop();
    }
  };
}
