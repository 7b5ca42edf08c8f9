import { buildDatabaseName } from "../../db/database";
import { listAllRecords } from "../../db/recordRows";
import { openTestDiary } from "../helpers/diary";
import { startTestWorker } from "../helpers/sync";
import { createTestServices } from "../services/testServices";

/** Returns `database` with a `write` that passes each record that it changed to `onWrite`. */
function recordWrites(database, onWrite) {
  async function write(operation) {
    const { result, changedRecords } = await database.write(async (transaction) => {
      const previous = new Set(
        (await listAllRecords(transaction)).map((record) => JSON.stringify(record))
      );
      const result = await operation(transaction);
      const records = await listAllRecords(transaction);
      return {
        result,
        changedRecords: records.filter((record) => !previous.has(JSON.stringify(record)))
      };
    });
    changedRecords.forEach(onWrite);
    return result;
  }
  return { ...database, write };
}

/** Returns `service` with `beforeCall` inserted before each method in `methodNames`. */
function interceptMethods(service, methodNames, beforeCall) {
  const methods = methodNames.map((name) => [
    name,
    async (...parameters) => {
      beforeCall();
      return service[name](...parameters);
    }
  ]);
  return { ...service, ...Object.fromEntries(methods) };
}

/** A phone that runs the app's real database and sync code, and can crash or lose its cursor. */
export async function createSimulatedDevice({ transport, credentials, random, onWrite }) {
  const services = { ...(await createTestServices(transport)), createId: random.drawId };
  const { keyValueStorage, photoStorage, sqlite } = services;
  const { database } = await openTestDiary(services, credentials);
  const cursorKey = `account.${credentials.user.id}.syncCursor`;
  const earlierCursors = [null];
  let worker;
  let writesUntilCrash = Infinity;

  function countStorageWrite() {
    writesUntilCrash -= 1;
    if (writesUntilCrash < 0) {
      worker.stopSync();
      throw new Error("the process has crashed");
    }
  }

  async function restartApp() {
    await worker?.stopSync();
    writesUntilCrash = Infinity;
    photoStorage.temporaryFiles.clear();
    earlierCursors.push(await keyValueStorage.getItem(cursorKey));
    const crashingServices = {
      ...services,
      keyValueStorage: interceptMethods(keyValueStorage, ["setItem"], countStorageWrite),
      photoStorage: interceptMethods(photoStorage, ["importFile", "deleteFile"], countStorageWrite)
    };
    ({ worker } = await startTestWorker({ services: crashingServices, database }));
  }

  await restartApp();

  return {
    services,
    database: recordWrites(database, onWrite),
    getWorker: () => worker,
    restartApp,

    /** Stops sync at one of its next storage writes, which fails along with all later ones. */
    scheduleCrash() {
      writesUntilCrash = Math.min(writesUntilCrash, random.drawInteger(4));
    },

    async revertCursor() {
      await worker.stopSync();
      await keyValueStorage.setItem(cursorKey, random.pickItem(earlierCursors));
      await restartApp();
    },

    async shutDown() {
      await worker.stopSync();
      await sqlite.deleteDatabaseAsync(buildDatabaseName(credentials.user.id));
    }
  };
}
