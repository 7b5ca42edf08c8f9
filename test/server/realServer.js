import fs from "node:fs";
import path from "node:path";
import { Client } from "pg";
import WebSocket from "ws";
import { generateClientAddress, startTestServer } from "../../dev/runner/testServer";

/** Covers a cold Cargo build. */
export const REAL_SERVER_START_TIMEOUT_MS = 1_200_000;

function buildUploadForm({ stampId, bytes }) {
  const form = new FormData();
  form.append("stampId", stampId);
  form.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  return form;
}

async function readResponseBody(response) {
  if (response.headers.get("Content-Type") === "image/jpeg") {
    return new Uint8Array(await response.arrayBuffer());
  }
  return response.status === 204 ? undefined : JSON.parse(await response.text());
}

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

  /** A photo that waits for deletion can vanish during a backup. */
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
    signIn: server.signIn,
    getSentCode: server.waitForCode,
    openSocket: () => new WebSocket(`${server.baseUrl.replace("http", "ws")}/sync/events`),
    countPhotos: (user) =>
      listMediaPaths(user).filter((filePath) => filePath.endsWith(".original.jpg")).length,

    async sendRequest({ method, path: route, query, authorization, json, upload }) {
      const response = await fetch(`${server.baseUrl}${route}?${new URLSearchParams(query)}`, {
        method,
        headers: {
          // A restore blocks the event loop, and the server may close an idle connection meanwhile.
          Connection: "close",
          "X-Forwarded-For": generateClientAddress(),
          ...(authorization && { Authorization: authorization }),
          ...(json && { "Content-Type": "application/json" })
        },
        body: upload ? buildUploadForm(upload) : json
      });
      return { status: response.status, body: await readResponseBody(response) };
    },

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
             photo_count = backup.photo_count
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
