import { buildTombstone, buildWireRecord, LATER, SAMPLE_DATA } from "../test/contract/wireFixtures";
import { convertRecordToWire, parseWireRecord } from "./wireRecords";

test.each(Object.keys(SAMPLE_DATA))("converts a %s and its tombstone both ways", (type) => {
  const wireRecord = buildWireRecord(type);
  const wireRecords = [wireRecord, buildTombstone(wireRecord, LATER)];

  expect(wireRecords.map(parseWireRecord).map(convertRecordToWire)).toEqual(wireRecords);
});

test("drops a stamp's photoRemoteKey", () => {
  const record = parseWireRecord(buildWireRecord("stamp", { photoRemoteKey: "key" }));

  expect(record.data).toEqual(SAMPLE_DATA.stamp);
});

test.each([
  ["an unknown type", { type: "constructor" }, "type"],
  ["an id that is a path", { id: "../diary" }, "id"],
  ["an updatedAt that is a number", { updatedAt: 5 }, "updatedAt"],
  ["a live record without data", { data: null }, "data must be set"],
  ["an album tombstone with data", { deletedAt: LATER }, "data must be null"]
])("refuses %s", (_, changes, expectedMessage) => {
  const wireRecord = { ...buildWireRecord("album"), ...changes };

  expect(() => parseWireRecord(wireRecord)).toThrow(expectedMessage);
});
