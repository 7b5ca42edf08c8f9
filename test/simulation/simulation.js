import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { convertWireToRecord } from "../../db/wireRecords";
import { createServerClient } from "../server/serverClient";
import { addJpegComment, createTestJpeg } from "../server/testJpeg";
import { makeRandomEdit } from "./edits";
import { createFaultyNetwork } from "./faultyNetwork";
import { createSimulatedDevice } from "./simulatedDevice";

const DEVICE_COUNT = 3;
const STEP_COUNT = 200;
const MAX_SETTLING_MESSAGES = 5000;
const SETTLING_ROUND_COUNT = 4;
const START_TIME = Date.parse("2027-03-14T10:00:00Z");
const CLOCK_SKEWS_MS = [0, 0, 0, 1, -millisecondsInHour, 365 * millisecondsInDay];

/**
 * Returns { devices, client, user, writes, photosByStampId, runSteps, settle } for a new account on
 * `server`. `writes` collects every version that a device or the purge job wrote.
 */
export async function createSimulation(server, email, random) {
  const credentials = await server.signIn(email);
  const { user } = credentials;
  const baseJpeg = await createTestJpeg();
  const client = createServerClient(server, credentials.token);
  const network = createFaultyNetwork(server, random);
  const writes = [];
  const photosByStampId = new Map();
  const devices = [];
  const clockSkewsMs = new Map();
  let time = START_TIME;
  let restoreBackup = await server.createBackup(user);

  while (devices.length < DEVICE_COUNT) {
    const onWrite = (record) => writes.push(record);
    devices.push(await createSimulatedDevice({ transport: network, credentials, random, onWrite }));
  }

  async function editDiary(device) {
    // An unchanged clock produces ties between devices.
    time += random.pickItem([0, 0, 1, 2, 60_000]);
    device.services.clock.setTime(time + (clockSkewsMs.get(device) ?? 0));
    const text = `Edit ${writes.length}`;
    const photo = addJpegComment(baseJpeg, text);
    const previousWriteCount = writes.length;
    await makeRandomEdit(device, random, { text, photo });
    for (const { type, id } of writes.slice(previousWriteCount)) {
      if (type === "stamp" && !photosByStampId.has(id)) {
        photosByStampId.set(id, photo);
      }
    }
  }

  async function deliverMessages() {
    for (let count = random.drawInteger(12); count >= 0; count -= 1) {
      await flushMicrotasks();
      await network.deliverMessage();
    }
  }

  /** Has the effect of the server's 30-day job, which purges without changing `updatedAt`. */
  async function purgeDeletedStamp() {
    const records = await client.listRecords();
    const stamp = random.pickItem(records.filter(({ deletedAt, data }) => deletedAt && data));
    if (stamp) {
      const purgedStamp = { ...stamp, data: null };
      await client.pushRecords([purgedStamp]);
      writes.push({ ...convertWireToRecord(purgedStamp), isServerWrite: true });
    }
  }

  async function createBackup() {
    restoreBackup = await server.createBackup(user);
  }

  function changeNetwork({ services }) {
    const state = { isOnline: random.drawBoolean(0.7), isMetered: random.drawBoolean(0.3) };
    services.network.setState(state);
  }

  function openStamp(device) {
    device.getWorker().requestPhoto(random.pickItem([...photosByStampId.keys()]));
  }

  const actions = [
    [30, editDiary],
    [40, deliverMessages],
    [10, (device) => void device.getWorker().syncNow()],
    [4, changeNetwork],
    [3, (device) => clockSkewsMs.set(device, random.pickItem(CLOCK_SKEWS_MS))],
    [4, (device) => device.restartApp()],
    [2, (device) => device.scheduleCrash()],
    [1, (device) => device.revertCursor()],
    [2, openStamp],
    [2, purgeDeletedStamp],
    [1, createBackup],
    [0.7, () => restoreBackup()]
  ];

  async function deliverAllMessages() {
    await flushMicrotasks();
    for (let count = 0; network.hasMessages(); count += 1) {
      if (count > MAX_SETTLING_MESSAGES) {
        throw new Error(`devices are still sending after ${MAX_SETTLING_MESSAGES} messages`);
      }
      await network.deliverMessage();
      await flushMicrotasks();
    }
  }

  return {
    devices,
    client,
    user,
    writes,
    photosByStampId,

    /** Steps do not wait for the previous step's sync work, so an edit can land in the middle of it. */
    async runSteps() {
      for (let step = 0; step < STEP_COUNT; step += 1) {
        await random.pickWeighted(actions)(random.pickItem(devices));
      }
    },

    /** Stops the faults, and syncs every device a few times on an unmetered network. */
    async settle() {
      network.stopFaults();
      for (const device of devices) {
        device.services.network.setState({ isOnline: true, isMetered: false });
        await device.restartApp();
      }
      for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
        devices.forEach((device) => device.getWorker().syncNow());
        await deliverAllMessages();
      }
    }
  };
}
