// `npm run simulate` sets these variables to run more seeds, or to run them on the real server.
import { isPurgedStamp } from "../../db/recordConflicts";
import { formatRecordKey, listAllRecords } from "../../db/recordRows";
import { parseWireRecord } from "../../db/wireRecords";
import { buildPhotoPaths } from "../../utils/photoPaths";
import { waitUntil } from "../helpers/waitUntil";
import { createMemoryServer } from "../server/memoryServer";
import { REAL_SERVER_START_TIMEOUT_MS, startRealServer } from "../server/realServer";
import { createRandom } from "./random";
import { createSimulation } from "./simulation";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const USES_REAL_SERVER = process.env.SIMULATION_SERVER === "real";
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let server;
let simulation;

beforeAll(async () => {
  server = USES_REAL_SERVER ? await startRealServer() : createMemoryServer({ now: Date.now });
}, REAL_SERVER_START_TIMEOUT_MS);

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(simulation.devices.map((device) => device.shutDown()));
});

afterAll(() => server.stop?.());

const indexByKey = (records) =>
  Object.fromEntries(records.map((record) => [formatRecordKey(record), record]));

function expectLatestWrites(serverRecords) {
  const { writes } = simulation;
  expect(new Set(serverRecords.map(formatRecordKey))).toEqual(new Set(writes.map(formatRecordKey)));
  for (const record of serverRecords) {
    const versions = writes.filter((write) => formatRecordKey(write) === formatRecordKey(record));
    const latestUpdatedAt = Math.max(...versions.map(({ updatedAt }) => updatedAt));
    const latestVersions = versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
    // A restore can undo the server's purge before any device sees it, but not a device's purge.
    // Between two purged copies, the one that the server stored first stays.
    const purges = latestVersions.filter(isPurgedStamp);
    const candidates = purges.some((purge) => !purge.isServerWrite) ? purges : latestVersions;
    expect(candidates).toContainEqual(expect.objectContaining(record));
  }
}

async function expectServerPhotos(stamps) {
  const { client, photosByStampId, user, writes } = simulation;
  const everPurgedIds = new Set(writes.filter(isPurgedStamp).map(({ id }) => id));
  const stampsWithoutPhoto = stamps.filter(({ data }) => !data?.photoRemoteKey);
  expect(stampsWithoutPhoto.filter(({ id }) => !everPurgedIds.has(id))).toEqual([]);
  for (const { id, data } of stamps.filter((stamp) => stamp.data?.photoRemoteKey)) {
    const { body } = await client.sendJson("GET", `/media/${data.photoRemoteKey}`);
    expect(Buffer.compare(body, photosByStampId.get(id))).toBe(0);
  }
  await waitUntil(() => server.countPhotos(user) === stamps.length - stampsWithoutPhoto.length);
}

function expectDevicePhotos({ services: { photoStorage } }, stamps) {
  const { photosByStampId, user } = simulation;
  const paths = [...photoStorage.files.keys()];
  for (const { id, data } of stamps) {
    const { photoLocalUri, thumbnailLocalUri } = buildPhotoPaths(user.id, id);
    const stampPaths = paths.filter((path) => path.includes(id)).sort();
    if (data === null) {
      expect(stampPaths).toEqual([]);
    } else if (data.photoRemoteKey === null) {
      // The stamp was revived after a purge, and no device had kept its photo.
      expect(stampPaths).not.toContain(photoLocalUri);
    } else {
      expect(stampPaths).toEqual([photoLocalUri, thumbnailLocalUri]);
      expect(Buffer.compare(photoStorage.files.get(photoLocalUri), photosByStampId.get(id))).toBe(
        0
      );
    }
  }
  expect(photoStorage.temporaryFiles.size).toBe(0);
}

test.each(SEEDS)("three devices converge with seed %i", async (seed) => {
  const random = createRandom(seed);
  jest.spyOn(Math, "random").mockImplementation(createRandom(-seed).drawFraction);
  simulation = await createSimulation(server, `seed-${seed}@example.com`, random);

  await simulation.runSteps();
  await simulation.settle();

  const wireRecords = await simulation.client.listRecords();
  const serverRecords = wireRecords.map(parseWireRecord);
  const stamps = wireRecords.filter(({ type }) => type === "stamp");
  expectLatestWrites(serverRecords);
  await expectServerPhotos(stamps);
  for (const device of simulation.devices) {
    expect(indexByKey(await listAllRecords(device.database))).toEqual(indexByKey(serverRecords));
    expect(device.getWorker().getStatus()).toMatchObject({
      phase: "upToDate",
      error: null,
      pendingCount: 0,
      uploadCount: 0,
      downloadCount: 0,
      thumbnailCount: 0
    });
    expectDevicePhotos(device, stamps);
  }
});
