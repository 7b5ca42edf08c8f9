import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { mergeEarlierDiary } from "../../db/earlierDiary";
import { createDatabaseIfMissing, dropDatabase } from "../../dev/runner/postgres";
import { openTestDiary } from "../helpers/diary";
import { syncTestDiary } from "../helpers/sync";
import { waitUntil } from "../helpers/waitUntil";
import { createServerClient } from "../server/serverClient";
import { setUpDeployment } from "./support/deployment";
import { getPostgresProgramPath } from "./support/postgresCluster";
import { createTestAccount, RECOVERY_TIMEOUT_MS } from "./support/testAccount";

const deployment = setUpDeployment();

/** Follows "Back up" in docs/server.md, and returns the function that follows "Restore". */
async function createBackup() {
  const { server, addCleanup } = deployment;
  const { databaseUrl, mediaDirectory } = server;
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "stamplet-backup-"));
  addCleanup(() => fs.rmSync(directory, { recursive: true }));
  const dumpPath = path.join(directory, "stamplet.dump");
  const mediaCopyDirectory = path.join(directory, "media");
  const dumpOptions = ["--format=custom", `--file=${dumpPath}`];
  execFileSync(getPostgresProgramPath("pg_dump"), [...dumpOptions, databaseUrl]);
  fs.cpSync(mediaDirectory, mediaCopyDirectory, { recursive: true });

  return async function restoreBackup(parts = ["database", "media"]) {
    await server.stopProcess();
    if (parts.includes("database")) {
      await dropDatabase(databaseUrl);
      await createDatabaseIfMissing(databaseUrl);
      execFileSync(getPostgresProgramPath("pg_restore"), [`--dbname=${databaseUrl}`, dumpPath]);
    }
    if (parts.includes("media")) {
      fs.rmSync(mediaDirectory, { recursive: true });
      fs.cpSync(mediaCopyDirectory, mediaDirectory, { recursive: true });
    }
    server.runCommand("rotate-sync-epoch");
    await server.startProcess();
  };
}

function waitUntilSignedOut(device) {
  const isSignedOut = () => device.getWorker().getStatus().phase === "signInNeeded";
  return waitUntil(isSignedOut, RECOVERY_TIMEOUT_MS);
}

test.each([
  ["the database and the media", ["database", "media"]],
  ["only the database", ["database"]],
  ["only the media", ["media"]]
])("devices re-upload every record and photo after a restore of %s", async (_, parts) => {
  const account = await createTestAccount(deployment);
  const devices = [await account.addDevice(), await account.addDevice()];
  await account.editDiary(devices[0], 10);
  await account.expectSynced(...devices);
  const restoreBackup = await createBackup();
  await account.editDiary(devices[1], 20);
  await account.expectSynced(...devices);

  await restoreBackup(parts);

  await account.expectSynced(await account.addDevice(), ...devices);
});

test("a device re-uploads the photos that it downloaded from a stopped device", async () => {
  const account = await createTestAccount(deployment);
  const [writer, observer] = [await account.addDevice(), await account.addDevice()];
  const restoreBackup = await createBackup();
  await account.editDiary(writer, 10);
  await account.expectSynced(writer, observer);
  await writer.getWorker().stopSync();

  await restoreBackup();

  await account.expectSynced(await account.addDevice(), observer);
});

test("a photo that no device holds is linked again after a restore of only the database", async () => {
  const account = await createTestAccount(deployment);
  const [writer, observer] = [await account.addDevice(), await account.addDevice()];
  observer.services.network.setState({ isOnline: true, isMetered: true });
  const restoreBackup = await createBackup();
  await account.editDiary(writer, 3);
  await account.expectSynced(writer);
  await writer.getWorker().stopSync();
  await observer.getWorker().syncNow();
  expect(observer.getWorker().getStatus().downloadCount).toBe(account.listStampIds().length);

  await restoreBackup(["database"]);

  await account.expectSynced(await account.addDevice());
});

test("a session newer than the backup uploads its diary after signing in again", async () => {
  const account = await createTestAccount(deployment);
  const restoreBackup = await createBackup();
  const device = await account.addDevice();
  await account.editDiary(device, 10);
  await account.expectSynced(device);

  await restoreBackup();
  await waitUntilSignedOut(device);
  await openTestDiary(device.services, await deployment.server.signIn(account.email));
  await device.restartApp();

  await account.expectSynced(await account.addDevice(), device);
});

test("an account newer than the backup recovers its photos by merging its diary", async () => {
  const restoreBackup = await createBackup();
  const account = await createTestAccount(deployment);
  const device = await account.addDevice();
  await account.editDiary(device, 10);
  await account.expectSynced(device);

  await restoreBackup();
  await waitUntilSignedOut(device);
  const credentials = await deployment.server.signIn(account.email);
  const diary = await openTestDiary(device.services, credentials);
  await mergeEarlierDiary(device.services, diary.database, account.user.id, () => {});
  await syncTestDiary(diary);

  const client = createServerClient(device.services.server, credentials.token);
  const records = await client.listRecords();
  const idsWithPhoto = records.filter(({ data }) => data?.photoRemoteKey).map(({ id }) => id);
  expect(idsWithPhoto.sort()).toEqual(account.listStampIds().sort());
  // The merge has erased the database that `device.shutDown` deletes.
  await openTestDiary(device.services, account);
});
