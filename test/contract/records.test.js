import { parseWireRecord } from "../../db/wireRecords";
import { BACKENDS, setUpBackend } from "./backends";
import {
  buildTombstone,
  buildWireRecord,
  EARLIER,
  editWireRecord,
  LATER,
  SAMPLE_DATA
} from "./wireFixtures";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

const getKey = ({ type, id }) => ({ type, id });
const buildAlbums = (count) => Array.from({ length: count }, () => buildWireRecord("album"));

describe.each(BACKENDS)("records on %s", (_, startServer) => {
  const backend = setUpBackend(startServer);
  let client;

  beforeEach(async () => {
    client = await backend.signIn();
  });

  test.each(Object.keys(SAMPLE_DATA))("returns a pushed %s unchanged", async (type) => {
    const record = {
      ...buildWireRecord(type),
      ...(type === "signature" && { id: client.user.id })
    };

    const response = await client.pushRecords([record]);

    expect(response).toEqual({
      status: 200,
      body: { accepted: [getKey(record)], conflicts: [], rejected: [] }
    });
    const photoFields = type === "stamp" ? { photoRemoteKey: null } : {};
    expect(await client.listRecords()).toEqual([editWireRecord(record, EARLIER, photoFields)]);
  });

  test("keys a record by its type and id", async () => {
    const album = buildWireRecord("album");

    await client.pushRecords([album, { ...buildWireRecord("wall"), id: album.id }]);

    expect(await client.listRecords()).toHaveLength(2);
  });

  test.each([
    ["a later edit over an edit", (album) => [album, editWireRecord(album, LATER, { name: "B" })]],
    ["a later tombstone over an edit", (album) => [album, buildTombstone(album, LATER)]],
    [
      "a later edit over a tombstone",
      (album) => [buildTombstone(album, EARLIER), editWireRecord(album, LATER)]
    ]
  ])("stores %s", async (_name, buildVersions) => {
    const [olderRecord, newerRecord] = buildVersions(buildWireRecord("album"));
    await client.pushRecords([olderRecord]);

    await client.pushRecords([newerRecord]);

    expect(await client.listRecords()).toEqual([newerRecord]);
  });

  test.each([
    ["an older edit", EARLIER],
    ["a different edit of the same instant", LATER]
  ])("answers %s with its own copy", async (_name, updatedAt) => {
    const album = editWireRecord(buildWireRecord("album"), LATER);
    await client.pushRecords([album]);

    const response = await client.pushRecords([editWireRecord(album, updatedAt, { name: "B" })]);

    expect(response).toEqual({
      status: 409,
      body: { accepted: [], conflicts: [album], rejected: [] }
    });
  });

  test("prefers a purged stamp in a tie, in either order", async () => {
    const stamp = { ...buildWireRecord("stamp"), deletedAt: EARLIER };
    const purgedStamp = buildTombstone(stamp, EARLIER);
    await client.pushRecords([stamp]);

    const purgeResponse = await client.pushRecords([purgedStamp]);
    const lateResponse = await client.pushRecords([stamp]);

    expect(purgeResponse.status).toBe(200);
    expect(lateResponse.body.conflicts).toEqual([purgedStamp]);
  });

  test("keeps its own copy in a tie between two purged stamps", async () => {
    const purgedStamp = buildTombstone(buildWireRecord("stamp"), LATER);
    await client.pushRecords([purgedStamp]);

    await client.pushRecords([{ ...purgedStamp, deletedAt: EARLIER }]);

    expect(await client.listRecords()).toEqual([purgedStamp]);
  });

  test("accepts identical content again without a new revision", async () => {
    const stamp = buildWireRecord("stamp");
    await client.pushRecords([stamp]);
    const { cursor } = (await client.pullRecords()).body;

    const response = await client.pushRecords([stamp]);

    expect(response.body.accepted).toEqual([getKey(stamp)]);
    expect((await client.pullRecords({ since: cursor })).body).toEqual({
      records: [],
      cursor,
      hasMore: false
    });
  });

  test("commits the rest of a batch that has a conflict and a rejection", async () => {
    const [staleAlbum, newAlbum] = buildAlbums(2);
    const invalidAlbum = buildWireRecord("album", { name: "" });
    await client.pushRecords([editWireRecord(staleAlbum, LATER)]);

    const { body } = await client.pushRecords([staleAlbum, invalidAlbum, newAlbum]);

    expect(body).toEqual({
      accepted: [getKey(newAlbum)],
      conflicts: [editWireRecord(staleAlbum, LATER)],
      rejected: [{ ...getKey(invalidAlbum), code: "invalid_record", message: expect.any(String) }]
    });
  });

  test.each([
    ["stamp", { caption: FAMILY_EMOJI.repeat(80) }],
    ["stamp", { caption: "", dayDate: "1900-01-01", postmarkCity: "c".repeat(100) }],
    ["stamp", { cropRect: { x: 0.7, y: 1, w: 0.30000000000000004, h: 1e-9 } }],
    ["stamp", { caption: "line\nbreak\ttab \u200b\u2028" }],
    ["album", { name: "\u0085" }],
    ["scrapbook", { title: "한".normalize("NFD").repeat(60) }],
    ["wallItem", { rotationDeg: 45, x: 0, y: 1, z: -(2 ** 31) }],
    ["page", { order: -1 }],
    ["pageElement", { rotationDeg: -180, scale: 0.3, z: 2 ** 31 - 1 }]
  ])("accepts a %s that the app accepts (%#)", async (type, dataChanges) => {
    const record = buildWireRecord(type, dataChanges);
    const { data } = parseWireRecord(record);

    const { body } = await client.pushRecords([{ ...record, data }]);

    expect(body.rejected).toEqual([]);
    expect((await client.listRecords())[0].data).toMatchObject(data);
  });

  test.each([
    ["stamp", { caption: "a".repeat(81) }],
    ["stamp", { dayDate: "2027-02-30" }],
    ["album", { name: "a".repeat(41) }],
    ["wallItem", { rotationDeg: 45.1 }],
    ["pageElement", { scale: 3.1 }],
    ["pageElement", { kind: "stamp" }],
    ["signature", {}]
  ])("rejects an invalid %s (%#)", async (type, dataChanges) => {
    const { body } = await client.pushRecords([buildWireRecord(type, dataChanges)]);

    expect(body.rejected).toMatchObject([{ type, code: "invalid_record" }]);
  });

  test.each([
    [500, 200],
    [501, 400]
  ])("answers a push of %i records with %i", async (recordCount, expectedStatus) => {
    expect((await client.pushRecords(buildAlbums(recordCount))).status).toBe(expectedStatus);
  });

  test("pages through changes in revision order", async () => {
    const albums = buildAlbums(3);
    for (const album of [...albums, editWireRecord(albums[0], LATER)]) {
      await client.pushRecords([album]);
    }

    const firstPage = (await client.pullRecords({ limit: 2 })).body;
    const lastPage = (await client.pullRecords({ limit: 2, since: firstPage.cursor })).body;

    expect(firstPage).toMatchObject({ records: albums.slice(1), hasMore: true });
    expect(lastPage).toMatchObject({ records: [{ id: albums[0].id }], hasMore: false });
  });

  test("returns a change that is dated before the cursor", async () => {
    await client.pushRecords(buildAlbums(1));
    const { cursor } = (await client.pullRecords()).body;
    const oldAlbum = editWireRecord(buildWireRecord("album"), "2001-01-01T00:00:00.000Z");

    await client.pushRecords([oldAlbum]);

    expect((await client.pullRecords({ since: cursor })).body.records).toEqual([oldAlbum]);
  });

  test("refuses a pull of more than 1,000 records", async () => {
    expect((await client.pullRecords({ limit: 1001 })).status).toBe(400);
  });

  test("expires cursors after a restore", async () => {
    const restoreBackup = await backend.server.createBackup(client.user);
    await client.pushRecords(buildAlbums(1));
    const { cursor } = (await client.pullRecords()).body;

    await restoreBackup();

    expect(await client.pullRecords({ since: cursor })).toMatchObject({
      status: 410,
      body: { error: { code: "cursor_expired" } }
    });
    expect(await client.listRecords()).toEqual([]);
  });

  test("keeps each account's records apart", async () => {
    const album = buildWireRecord("album");
    const otherClient = await backend.signIn();
    await client.pushRecords([album]);

    await otherClient.pushRecords([buildTombstone(album, LATER)]);

    expect(await client.listRecords()).toEqual([album]);
  });
});
