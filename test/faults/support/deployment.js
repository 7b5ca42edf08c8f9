import { startTestServer } from "../../../dev/runner/testServer";
import { REAL_SERVER_START_TIMEOUT_MS } from "../../server/realServer";
import { startPostgresCluster } from "./postgresCluster";

/**
 * Runs a PostgreSQL cluster for the test file and a server for each test, so that a fault reaches
 * nothing else. Returns { cluster, server, addCleanup }, ready in each test. `getSettings` returns
 * environment variables for the server. Cleanups run after the test, in reverse order.
 */
export function setUpDeployment(getSettings = () => ({})) {
  const cleanups = [];
  const deployment = { addCleanup: (cleanUp) => void cleanups.push(cleanUp) };

  beforeAll(async () => {
    deployment.cluster = await startPostgresCluster();
  });

  beforeEach(async () => {
    const options = { clusterUrl: deployment.cluster.url, settings: getSettings() };
    deployment.server = await startTestServer(options);
    deployment.addCleanup(deployment.server.stop);
  }, REAL_SERVER_START_TIMEOUT_MS);

  afterEach(async () => {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  });

  afterAll(() => deployment.cluster.stop());
  return deployment;
}
