import { randomUUID } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { isPurgedStamp } from "../../../db/recordConflicts";
import { formatRecordKey, listAllRecords } from "../../../db/recordRows";
import { buildPhotoPaths } from "../../../utils/photoPaths";
import { waitUntil } from "../../helpers/waitUntil";
import { createHttpTransport } from "../../server/httpTransport";
import { createServerClient } from "../../server/serverClient";
import { addJpegComment, createTestJpeg } from "../../server/testJpeg";
import { createStampWithPhoto, makeRandomEdit } from "../../simulation/edits";
import { createRandom } from "../../simulation/random";
import { createSimulatedDevice } from "../../simulation/simulatedDevice";

/** Covers four consecutive retry delays. */
export const RECOVERY_TIMEOUT_MS = 120_000;
const EDITS_PER_STAMP = 2;
const SYNCED_STATUS = {
  phase: "upToDate",
  pendingCount: 0,
  uploadCount: 0,
  downloadCount: 0,
  thumbnailCount: 0
};

/**
 * Returns a new account on `deployment.server`. It tracks the latest version of each record that
 * its devices write, so only one device may edit at a time. It never requests a sync: devices act
 * on their own triggers and retry timers.
 */
export async function createTestAccount({ server, addCleanup }) {
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await server.signIn(email);
  const defaultTransport = createHttpTransport(server.baseUrl);
  const random = createRandom(1);
  const baseJpeg = await createTestJpeg();
  const expectedRecords = {};
  const photosByStampId = new Map();
  let editInputs;
  let editCount = 0;

  function recordWrite(record) {
    expectedRecords[formatRecordKey(record)] = record;
    if (record.type === "stamp" && !photosByStampId.has(record.id)) {
      photosByStampId.set(record.id, editInputs.photo);
    }
  }

  function prepareEdit({ database, services: { clock, photoStorage } }) {
    clock.advanceTime(1000);
    const text = `Edit ${(editCount += 1)}`;
    editInputs = { database, photoStorage, text, photo: addJpegComment(baseJpeg, text) };
    return editInputs;
  }

  function listStampIds() {
    const stamps = Object.values(expectedRecords).filter(({ type }) => type === "stamp");
    return stamps.filter((stamp) => !isPurgedStamp(stamp)).map(({ id }) => id);
  }

  const describePhotos = (getBytes) =>
    listStampIds().map((id) => [id, Buffer.from(getBytes(id) ?? []).toString("base64")]);

  async function readDeviceState({ database, getWorker, services: { photoStorage } }) {
    const records = await listAllRecords(database);
    const status = getWorker().getStatus();
    const getBytes = (id) => photoStorage.files.get(buildPhotoPaths(user.id, id).photoLocalUri);
    return {
      status: Object.keys(SYNCED_STATUS).map((field) => [field, status[field]]),
      records: Object.fromEntries(records.map((record) => [formatRecordKey(record), record])),
      photos: describePhotos(getBytes)
    };
  }

  return {
    email,
    token,
    user,
    client: createServerClient(defaultTransport, token),
    photosByStampId,
    listStampIds,

    /** Signs a new device in, with its own session. */
    async addDevice(transport = defaultTransport) {
      const credentials = await server.signIn(email);
      const options = { transport, credentials, random, onWrite: recordWrite };
      const device = await createSimulatedDevice(options);
      addCleanup(device.shutDown);
      await device.getWorker().waitUntilIdle();
      return device;
    },

    /** Creates `stampCount` stamps, with random edits of every record type in between. */
    async editDiary(device, stampCount) {
      for (let stampIndex = 0; stampIndex < stampCount; stampIndex += 1) {
        for (let editIndex = 0; editIndex < EDITS_PER_STAMP; editIndex += 1) {
          await makeRandomEdit(device, random, prepareEdit(device));
        }
        await createStampWithPhoto(prepareEdit(device));
        // Edits need no I/O, so without this no request would complete between them.
        await yieldToEventLoop();
      }
    },

    /** Waits until each device is idle and holds every record and the exact bytes of each photo. */
    async expectSynced(...devices) {
      const expectedState = {
        status: Object.entries(SYNCED_STATUS),
        records: expectedRecords,
        photos: describePhotos((id) => photosByStampId.get(id))
      };
      for (const device of devices) {
        let state;
        async function checkState() {
          state = await readDeviceState(device);
          return isDeepStrictEqual(state, expectedState);
        }
        // After a timeout, the assertion prints the difference.
        await waitUntil(checkState, RECOVERY_TIMEOUT_MS).catch(() => {});
        expect(state).toEqual(expectedState);
      }
    }
  };
}
