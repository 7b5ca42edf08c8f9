import { once } from "node:events";
import { formatRecordKey } from "../../db/recordRows";
import { waitUntil } from "../helpers/waitUntil";
import { setUpDeployment } from "./support/deployment";
import { FAST_SHUTDOWN_SIGNAL, IMMEDIATE_SHUTDOWN_SIGNAL } from "./support/postgresCluster";
import { createRecordingTransport } from "./support/recordingTransport";
import { createTestAccount } from "./support/testAccount";

const deployment = setUpDeployment();

async function expectAcknowledgedData({ client, photosByStampId }, { records, photoStampIds }) {
  await waitUntil(async () => (await client.pullRecords({})).status === 200);
  const storedRecords = new Map(
    (await client.listRecords()).map((record) => [formatRecordKey(record), record])
  );

  const isLost = (record) =>
    !(storedRecords.get(formatRecordKey(record))?.updatedAt >= record.updatedAt);
  expect(records.filter(isLost)).toEqual([]);
  const stamps = photoStampIds.map((id) =>
    storedRecords.get(formatRecordKey({ type: "stamp", id }))
  );
  for (const { id, data } of stamps.filter((stamp) => stamp.data !== null)) {
    const { status, body } = await client.sendJson("GET", `/media/${data.photoRemoteKey}`);
    expect({ id, status }).toEqual({ id, status: 200 });
    expect(Buffer.compare(body, photosByStampId.get(id))).toBe(0);
  }
}

describe.each([
  ["the server is killed", "server", "SIGKILL"],
  ["PostgreSQL restarts", "cluster", FAST_SHUTDOWN_SIGNAL],
  ["PostgreSQL crashes", "cluster", IMMEDIATE_SHUTDOWN_SIGNAL]
])("when %s", (_, serviceName, signal) => {
  test.each(["push", "upload"])(
    "right after acknowledging one %s of many, nothing is lost and devices recover",
    async (operation) => {
      const service = deployment[serviceName];
      const account = await createTestAccount(deployment);
      const transport = createRecordingTransport(deployment.server.baseUrl);
      const writer = await account.addDevice(transport);
      const observer = await account.addDevice();
      await account.editDiary(writer, 5);
      await account.expectSynced(writer, observer);

      const failure = once(transport.events, "failure");
      const outage = once(transport.events, operation).then(() => service.stopProcess(signal));
      await account.editDiary(writer, 20);
      await outage;
      await account.editDiary(writer, 3);
      await failure;

      // The pause keeps the writer from hiding a loss by sending the same data again.
      await transport.runWhilePaused(async () => {
        await service.startProcess();
        await expectAcknowledgedData(account, transport.acknowledged);
      });
      await account.expectSynced(writer, observer);
      // The observer is idle now, so only a live update can bring it this edit.
      await account.editDiary(writer, 1);
      await account.expectSynced(observer, await account.addDevice());
    }
  );
});
