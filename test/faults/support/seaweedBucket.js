import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { findFreePorts, startService } from "./processes";

const BUCKET_NAME = "stamplet";
const COMPONENTS = ["master", "volume", "filer", "s3"];
const PORT_FLAGS = COMPONENTS.flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);

async function fetchSuccessfully(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
}

/**
 * Starts SeaweedFS on free loopback ports with one bucket. The program is WEED_BINARY, or else
 * `weed` on PATH. `settings` holds the environment variables that make a server use the bucket.
 */
export async function startSeaweedBucket() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "stamplet-seaweed-"));
  const freePorts = await findFreePorts(PORT_FLAGS.length);
  const ports = Object.fromEntries(PORT_FLAGS.map((flag, index) => [flag, freePorts[index]]));
  const flags = {
    ...ports,
    dir: directory,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 64,
    "volume.max": 32,
    "filer.localSocket": path.join(directory, "filer.sock"),
    s3: true,
    "s3.localSocket": path.join(directory, "s3.sock"),
    "s3.port.iceberg": 0
  };
  const credentials = { AWS_ACCESS_KEY_ID: "stamplet", AWS_SECRET_ACCESS_KEY: randomUUID() };
  const endpoint = `http://127.0.0.1:${ports["s3.port"]}`;
  // The filer serves each bucket as a directory, and needs no request signature.
  const bucketUrl = `http://127.0.0.1:${ports["filer.port"]}/buckets/${BUCKET_NAME}`;

  const stopProcess = await startService(
    process.env.WEED_BINARY ?? "weed",
    ["server", ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: directory, env: { PATH: process.env.PATH, TMPDIR: directory, ...credentials } },
    async () => {
      await fetchSuccessfully(`${endpoint}/status`);
      // The first write creates the bucket and its volumes.
      await fetchSuccessfully(`${bucketUrl}/readiness-probe`, { method: "PUT", body: "probe" });
    }
  );

  return {
    settings: {
      ...credentials,
      AWS_ALLOW_HTTP: "true",
      AWS_ENDPOINT: endpoint,
      AWS_REGION: "us-east-1",
      MEDIA_STORE_URL: `s3://${BUCKET_NAME}/media`
    },

    async listObjectNames(user) {
      const response = await fetch(`${bucketUrl}/media/${user.id}/?limit=1000`, {
        headers: { Accept: "application/json" }
      });
      const entries = response.status === 404 ? [] : ((await response.json()).Entries ?? []);
      return entries.map(({ FullPath }) => path.posix.basename(FullPath));
    },

    async stop() {
      await stopProcess("SIGKILL");
      fs.rmSync(directory, { recursive: true });
    }
  };
}
