import { startServerProcess } from "../../dev/runner/serverProcess";
import { generateClientAddress } from "../../dev/runner/testServer";
import { waitUntil } from "../helpers/waitUntil";
import { createHttpTransport } from "../server/httpTransport";
import { createServerClient } from "../server/serverClient";
import { setUpDeployment } from "./support/deployment";
import { startSeaweedBucket } from "./support/seaweedBucket";
import { createTestAccount } from "./support/testAccount";

const EMAIL = "sam@example.com";
const RENDITION_COUNT = 2;

let bucket;
let transports;

beforeAll(async () => {
  bucket = await startSeaweedBucket();
});

afterAll(() => bucket.stop());

const deployment = setUpDeployment(() => bucket.settings);

beforeEach(async () => {
  const { server, addCleanup } = deployment;
  const secondInstance = await startServerProcess(server.binaryPath, server.settings);
  addCleanup(() => secondInstance.stop("SIGKILL"));
  transports = [server, secondInstance].map(({ baseUrl }) => createHttpTransport(baseUrl));
});

/** Resolves to an account with a synced diary and one device on each instance. */
async function createSyncedAccount() {
  const account = await createTestAccount(deployment);
  const devices = [await account.addDevice(transports[0]), await account.addDevice(transports[1])];
  await account.editDiary(devices[0], 8);
  await account.expectSynced(...devices);
  return { account, devices };
}

/** Posts all `bodies` at once, alternating between instances. Resolves to { status: count }. */
async function countStatuses(path, bodies, clientAddress) {
  const requests = bodies.map((body, index) => {
    const request = { method: "POST", path, json: JSON.stringify(body), clientAddress };
    return transports[index % transports.length].sendRequest(request);
  });
  const counts = {};
  for (const { status } of await Promise.all(requests)) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

describe("sync", () => {
  test("live updates carry records and photos between instances in both directions", async () => {
    const { account, devices } = await createSyncedAccount();

    await account.editDiary(devices[1], 8);

    await account.expectSynced(...devices);
    const objectCount = account.listStampIds().length * RENDITION_COUNT;
    await waitUntil(
      async () => (await bucket.listObjectNames(account.user)).length === objectCount
    );
  });

  test("a device without a sticky session keeps syncing when one instance is killed", async () => {
    const account = await createTestAccount(deployment);
    let requestCount = 0;
    const pickTransport = () => transports[(requestCount += 1) % transports.length];
    const loadBalancer = {
      openSocket: () => pickTransport().openSocket(),
      sendRequest: (request) => pickTransport().sendRequest(request)
    };
    const devices = [await account.addDevice(loadBalancer), await account.addDevice(loadBalancer)];
    await account.editDiary(devices[0], 8);
    await account.expectSynced(...devices);

    await account.editDiary(devices[1], 8);
    await deployment.server.stopProcess("SIGKILL");
    transports.shift();

    await account.expectSynced(...devices);
  });

  test("neither instance serves a photo to another account", async () => {
    const { account } = await createSyncedAccount();
    const { token } = await deployment.server.signIn();
    const { data } = (await account.client.listRecords()).find(
      (record) => record.data?.photoRemoteKey
    );

    for (const transport of transports) {
      const client = createServerClient(transport, token);
      expect((await client.sendJson("GET", `/media/${data.photoRemoteKey}`)).status).toBe(404);
    }
  });

  test("rotating the epoch finds every photo in the bucket", async () => {
    await createSyncedAccount();

    const output = deployment.server.runCommand("rotate-sync-epoch");

    expect(output).toContain("missing photos: 0;");
  });
});

describe("sign-in limits", () => {
  test("a code from one instance works exactly once across both", async () => {
    await countStatuses("/auth/request", [{ email: EMAIL }]);
    const body = { email: EMAIL, code: await deployment.server.waitForCode(EMAIL) };

    expect(await countStatuses("/auth/verify", Array(4).fill(body))).toEqual({ 200: 1, 400: 3 });
  });

  test("an address gets 5 codes in total", async () => {
    const bodies = Array(12).fill({ email: EMAIL });

    expect(await countStatuses("/auth/request", bodies)).toEqual({ 204: 5, 429: 7 });
  });

  test("an address gets 20 failed attempts in total", async () => {
    const bodies = Array(30).fill({ email: EMAIL, code: "000000" });

    expect(await countStatuses("/auth/verify", bodies)).toEqual({ 400: 20, 429: 10 });
  });

  test("an IP address gets 100 failed attempts in total", async () => {
    const bodies = Array.from({ length: 110 }, (_, index) => ({
      email: `user${index}@example.com`,
      code: "000000"
    }));

    const counts = await countStatuses("/auth/verify", bodies, generateClientAddress());

    expect(counts).toEqual({ 400: 100, 429: 10 });
  });
});

describe("account deletion", () => {
  test("signs out the devices of both instances", async () => {
    const { account, devices } = await createSyncedAccount();

    await account.client.sendJson("DELETE", "/account");

    const listPhases = () => devices.map((device) => device.getWorker().getStatus().phase);
    await waitUntil(() => !listPhases().includes("upToDate") && !listPhases().includes("syncing"));
    expect(listPhases()).toEqual(["signInNeeded", "signInNeeded"]);
  });

  test("removes its photos from the bucket, and no other account's", async () => {
    const { account } = await createSyncedAccount();
    const { account: otherAccount } = await createSyncedAccount();
    expect(await bucket.listObjectNames(account.user)).not.toEqual([]);

    await createServerClient(transports[1], account.token).sendJson("DELETE", "/account");

    await waitUntil(async () => (await bucket.listObjectNames(account.user)).length === 0);
    await otherAccount.expectSynced(await otherAccount.addDevice());
  });
});
