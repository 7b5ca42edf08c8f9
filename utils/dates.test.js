import {
  addDaysToDayDate,
  formatDayDate,
  formatMonth,
  getCurrentDayDate,
  parseDayDate,
  toDayDate
} from "./dates";

const NEW_YEAR_INSTANT = Date.parse("2026-12-31T20:00:00Z");

describe.each([
  ["Pacific/Auckland", "2027-01-01"],
  ["America/Los_Angeles", "2026-12-31"],
  // Daylight saving starts at midnight here, so one day has no 00:00.
  ["America/Santiago", "2026-12-31"]
])("in %s", (timeZone, expectedDayDate) => {
  beforeEach(() => setTimeZone(timeZone));

  test("toDayDate returns the local date", () => {
    expect(toDayDate(NEW_YEAR_INSTANT)).toBe(expectedDayDate);
  });

  test("getCurrentDayDate returns the local date", () => {
    expect(getCurrentDayDate({ now: () => NEW_YEAR_INSTANT })).toBe(expectedDayDate);
  });

  test("a dayDate formats as the same day", () => {
    expect(formatDayDate("2027-01-01")).toBe("1 January 2027");
  });

  test("a month formats as the same month", () => {
    expect(formatMonth("2027-01")).toBe("January 2027");
  });

  test("a dayDate survives parsing", () => {
    expect(toDayDate(parseDayDate("2027-09-05"))).toBe("2027-09-05");
  });

  test("adding one day at a time visits each day of a year once", () => {
    const dayDates = ["2027-01-01"];
    while (dayDates.length <= 365) {
      dayDates.push(addDaysToDayDate(dayDates.at(-1), 1));
    }

    expect(new Set(dayDates).size).toBe(366);
    expect(dayDates.at(-1)).toBe("2028-01-01");
  });
});

test("getCurrentDayDate does not read Date's local getters, which Hermes leaves stale", () => {
  setTimeZone("Pacific/Auckland");
  const getDate = jest.spyOn(Date.prototype, "getDate").mockReturnValue(31);

  const dayDate = getCurrentDayDate({ now: () => NEW_YEAR_INSTANT });

  getDate.mockRestore();
  expect(dayDate).toBe("2027-01-01");
});
