import { RECORD_SCHEMAS } from "../../db/recordSchemas";
import { buildSeedId, generateSeedRecords } from "./seedRecords";

const NOW = new Date("2027-03-14T10:00:00").getTime();

function generateRecords(options) {
  return generateSeedRecords({ userId: buildSeedId("album", 99), now: NOW, ...options });
}

function listStamps(options) {
  return generateRecords(options).filter(({ type }) => type === "stamp");
}

function listDayDates(options) {
  return listStamps(options).map(({ data }) => data.dayDate);
}

test("generates valid records of every type", () => {
  const records = generateRecords();

  expect(new Set(records.map(({ type }) => type))).toEqual(new Set(Object.keys(RECORD_SCHEMAS)));
  records.forEach(({ type, data }) => expect(RECORD_SCHEMAS[type].parse(data)).toEqual(data));
});

test("generates the same records for the same options", () => {
  expect(generateRecords()).toEqual(generateRecords());
});

test("generates a year with empty days, double days and an anniversary", () => {
  const dayDates = listDayDates().filter((dayDate) => dayDate >= "2026-03-14");
  const distinctDayCount = new Set(dayDates).size;

  expect(distinctDayCount).toBeLessThan(365);
  expect(distinctDayCount).toBeLessThan(dayDates.length);
  expect(dayDates).toEqual(expect.arrayContaining(["2027-03-14", "2026-03-14"]));
});

test("leaves today empty when hasStampToday is false", () => {
  expect(listDayDates({ hasStampToday: false })).not.toContain("2027-03-14");
});

test("fits 36,500 stamps into about ten years", () => {
  const dayDates = listDayDates({ stampCount: 36_500 });

  expect(dayDates).toHaveLength(36_500);
  expect(dayDates.at(-1)).toMatch(/^201[67]-/);
});

test("adds deletedStampCount stamps to Recently deleted", () => {
  const stamps = listStamps({ stampCount: 2, deletedStampCount: 1 });

  expect(stamps.map(({ deletedAt }) => deletedAt)).toEqual([null, null, NOW]);
});
