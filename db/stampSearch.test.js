import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { createAlbum, deleteAlbum, renameAlbum } from "./albums";
import { deleteStamps } from "./stamps";
import { listSearchSuggestions, searchStamps, splitSearchWords } from "./stampSearch";

let diary;
let database;

beforeEach(async () => {
  diary = await createTestDiary();
  database = diary.database;
  await addTestStamp(diary, { caption: "Unrelated 100 axb" });
});

async function findCaptions(text) {
  const { stamps } = await searchStamps(database, splitSearchWords(text), 10);
  return stamps.map((stamp) => stamp.caption);
}

test.each([
  ["CAFE", "Café in the rain"],
  ["café", "cafe"],
  ["КИЇВ", "Вечірній Київ"],
  ["散歩", "朝の散歩道"],
  ["قهوة", "قَهْوَة الصباح"],
  ["strasse", "Straße"],
  ["🐾", "Out 🐾 again"],
  ["sam's", "Sam’s day"],
  ["100%", "100% sun"],
  ["a_b", "file a_b"],
  ["\\", "back\\slash"],
  ['"hi"', 'said "hi"'],
  ["<b>", "<b>bold</b>"],
  ["  walk \n rainy ", "Rainy morning walk"]
])("the query %j finds only %j", async (text, caption) => {
  await addTestStamp(diary, { caption });

  expect(await findCaptions(text)).toEqual([caption]);
});

test("matches words across the caption, city and album name", async () => {
  const albumId = await createAlbum(database, "Été");
  await addTestStamp(diary, { caption: "Tram", postmarkCity: "Kraków", albumId });
  await addTestStamp(diary, { caption: "Tram again", postmarkCity: "Kraków" });

  expect(await findCaptions("ete krakow tram")).toEqual(["Tram"]);
});

test("matches the new name of a renamed album", async () => {
  const albumId = await createAlbum(database, "Walks");
  await addTestStamp(diary, { caption: "Hill", albumId });

  await renameAlbum(database, albumId, "Hikes");

  expect(await findCaptions("hikes")).toEqual(["Hill"]);
});

test("ignores the name of a deleted album", async () => {
  const albumId = await createAlbum(database, "Walks");
  await addTestStamp(diary, { albumId });

  await deleteAlbum(database, albumId);

  expect(await findCaptions("walks")).toEqual([]);
});

test("ignores deleted stamps", async () => {
  await deleteStamps(database, [await addTestStamp(diary, { caption: "Rainy walk" })]);

  expect(await findCaptions("rainy")).toEqual([]);
});

test("returns the newest matches up to the limit", async () => {
  for (const dayDate of ["2027-03-02", "2027-03-03", "2027-03-01"]) {
    await addTestStamp(diary, { caption: "Walk", dayDate });
  }

  expect(await searchStamps(database, ["walk"], 2)).toMatchObject({
    stamps: [{ dayDate: "2027-03-03" }, { dayDate: "2027-03-02" }],
    hasMore: true
  });
});

test("accepts 100 distinct words", async () => {
  const words = Array.from({ length: 100 }, (_, index) => String.fromCodePoint(0x4e00 + index));

  expect(await findCaptions(words.join(" "))).toEqual([]);
});

test("finds no words in whitespace and NUL", () => {
  expect(splitSearchWords(" \0\n ")).toEqual([]);
});

test("suggests frequent cities, then albums that have stamps", async () => {
  await createAlbum(database, "Empty");
  const albumId = await createAlbum(database, "Walks");
  for (const postmarkCity of ["Lisbon", "Porto", "Porto"]) {
    await addTestStamp(diary, { postmarkCity, albumId });
  }

  expect(await listSearchSuggestions(database)).toEqual(["Porto", "Lisbon", "Walks"]);
});
