import { spawn } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { waitUntil } from "../../helpers/waitUntil";

const START_TIMEOUT_MS = 120_000;
const RETAINED_LOG_LENGTH = 4000;

/** Resolves to `portCount` distinct loopback ports that are not in use. */
export async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () =>
    net.createServer().listen(0, "127.0.0.1")
  );
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/**
 * Spawns a service and waits until `checkReadiness` stops rejecting. Resolves to `stopProcess(signal)`,
 * which sends the signal synchronously and resolves on exit.
 */
export async function startService(command, commandArguments, spawnOptions, checkReadiness) {
  const child = spawn(command, commandArguments, {
    ...spawnOptions,
    stdio: ["ignore", "ignore", "pipe"]
  });
  await once(child, "spawn");
  const exited = once(child, "close");
  let log = "";
  child.stderr.on("data", (chunk) => (log = (log + chunk).slice(-RETAINED_LOG_LENGTH)));

  function stopProcess(signal) {
    child.kill(signal);
    return exited;
  }

  try {
    await waitUntil(async () => {
      if (child.exitCode !== null) {
        throw new Error(`exit code is ${child.exitCode}`);
      }
      const [{ status }] = await Promise.allSettled([checkReadiness()]);
      return status === "fulfilled";
    }, START_TIMEOUT_MS);
  } catch (error) {
    await stopProcess("SIGKILL");
    throw new Error(`${command} did not start: ${error.message}\n${log}`);
  }
  return stopProcess;
}
