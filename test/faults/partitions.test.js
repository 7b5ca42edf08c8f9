import { startServerProcess } from "../../dev/runner/serverProcess";
import { createHttpTransport } from "../server/httpTransport";
import { setUpDeployment } from "./support/deployment";
import { startTcpProxy } from "./support/tcpProxy";
import { createTestAccount } from "./support/testAccount";

const deployment = setUpDeployment();
let proxy;
let account;
let directDevice;
let proxiedDevice;

// A second instance reaches PostgreSQL through the proxy. Each instance serves one device.
beforeEach(async () => {
  const { server, addCleanup } = deployment;
  proxy = await startTcpProxy(server.databaseUrl);
  addCleanup(proxy.stop);
  const settings = { ...server.settings, DATABASE_URL: proxy.url };
  const proxiedInstance = await startServerProcess(server.binaryPath, settings);
  addCleanup(() => proxiedInstance.stop("SIGKILL"));
  account = await createTestAccount(deployment);
  directDevice = await account.addDevice();
  proxiedDevice = await account.addDevice(createHttpTransport(proxiedInstance.baseUrl));
});

test("live updates resume after an instance silently loses its database connections", async () => {
  const partition = proxy.partitionAt("account_changes");

  await account.editDiary(directDevice, 1);
  await partition;

  await account.expectSynced(proxiedDevice);
});

test("an instance that is partitioned before its commit does not keep the account locked", async () => {
  const partition = proxy.partitionAt("COMMIT");

  await account.editDiary(proxiedDevice, 1);
  await partition;

  await account.expectSynced(directDevice, proxiedDevice);
});
