import { randomUUID } from "node:crypto";
import { createMemoryServer } from "../server/memoryServer";
import { REAL_SERVER_START_TIMEOUT_MS, startRealServer } from "../server/realServer";
import { createServerClient } from "../server/serverClient";

/** Rows for `describe.each`: a name, and the function that starts that server. */
export const BACKENDS = [
  ["the in-memory server", () => createMemoryServer({ now: Date.now })],
  ["the real server", startRealServer]
];

/** Runs a server for the enclosing `describe`. Returns { server, signIn }, ready in each test. */
export function setUpBackend(startServer) {
  const backend = {
    /** Resolves to { token, user } and the functions of `createServerClient`. */
    async signIn(email = `${randomUUID()}@example.com`) {
      const { token, user } = await backend.server.signIn(email);
      return { token, user, ...createServerClient(backend.server, token) };
    }
  };
  beforeAll(async () => {
    backend.server = await startServer();
  }, REAL_SERVER_START_TIMEOUT_MS);
  afterAll(() => backend.server.stop?.());
  return backend;
}
