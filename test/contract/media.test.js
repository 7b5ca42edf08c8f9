import { randomUUID } from "node:crypto";
import { createTestJpeg } from "../server/testJpeg";
import { BACKENDS, setUpBackend } from "./backends";
import { buildTombstone, buildWireRecord, EARLIER, editWireRecord, LATER } from "./wireFixtures";

describe.each(BACKENDS)("media on %s", (_, startServer) => {
  const backend = setUpBackend(startServer);
  let client;
  let stamp;
  let photo;

  beforeEach(async () => {
    client = await backend.signIn();
    stamp = buildWireRecord("stamp");
    photo = await createTestJpeg();
    await client.pushRecords([stamp]);
  });

  const uploadPhoto = async () => (await client.uploadPhoto(stamp.id, photo)).body.photoRemoteKey;
  const downloadPhoto = (key) => client.sendJson("GET", `/media/${key}`);
  const getStoredKey = async () => (await client.listRecords())[0].data.photoRemoteKey;

  test("returns the uploaded bytes and a thumbnail", async () => {
    const key = await uploadPhoto();

    expect(await downloadPhoto(key)).toEqual({ status: 200, body: photo });
    expect((await downloadPhoto(`${key}/thumbnail`)).status).toBe(200);
  });

  test("takes a revision for the key and keeps updatedAt", async () => {
    const { cursor } = (await client.pullRecords()).body;

    const photoRemoteKey = await uploadPhoto();

    const { records } = (await client.pullRecords({ since: cursor })).body;
    expect(records).toEqual([editWireRecord(stamp, EARLIER, { photoRemoteKey })]);
  });

  test("ignores a pushed key", async () => {
    const key = await uploadPhoto();

    await client.pushRecords([editWireRecord(stamp, LATER, { photoRemoteKey: "other" })]);

    expect(await getStoredKey()).toBe(key);
  });

  test("includes the key in a conflict", async () => {
    const key = await uploadPhoto();

    const { body } = await client.pushRecords([editWireRecord(stamp, EARLIER, { caption: "B" })]);

    expect(body.conflicts[0].data.photoRemoteKey).toBe(key);
  });

  test("replaces the key on a second upload", async () => {
    const firstKey = await uploadPhoto();

    await uploadPhoto();

    expect((await downloadPhoto(await getStoredKey())).status).toBe(200);
    expect((await downloadPhoto(firstKey)).status).toBe(404);
  });

  test("refuses the photo of a stamp that was not pushed", async () => {
    expect((await client.uploadPhoto(randomUUID(), photo)).status).toBe(404);
  });

  test("refuses the photo of a purged stamp", async () => {
    await client.pushRecords([buildTombstone(stamp, LATER)]);

    expect((await client.uploadPhoto(stamp.id, photo)).status).toBe(404);
  });

  test("stores the photo of a stamp in Recently deleted", async () => {
    await client.pushRecords([{ ...stamp, updatedAt: LATER, deletedAt: LATER }]);

    expect((await downloadPhoto(await uploadPhoto())).status).toBe(200);
  });

  test("deletes the photo of a purged stamp, and revives the stamp without a key", async () => {
    const key = await uploadPhoto();

    await client.pushRecords([buildTombstone(stamp, EARLIER)]);
    await client.pushRecords([editWireRecord(stamp, LATER)]);

    expect((await downloadPhoto(key)).status).toBe(404);
    expect(await getStoredKey()).toBeNull();
  });

  test("hides a photo from another account", async () => {
    const key = await uploadPhoto();
    const otherClient = await backend.signIn();

    expect((await otherClient.sendJson("GET", `/media/${key}`)).status).toBe(404);
  });
});
