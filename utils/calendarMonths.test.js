import {
  buildMonthWeeks,
  getInitialMonthIndex,
  listWeekdayInitials,
  listYearCounts
} from "./calendarMonths";

test.each([
  ["Monday", 1, "MTWTFSS", 0],
  ["Sunday", 0, "SMTWTFS", 1],
  ["Saturday", 6, "SSMTWTF", 2]
])("starts the week on %s", (_name, weekStartIndex, expectedInitials, expectedColumnIndex) => {
  const [firstWeek] = buildMonthWeeks("2027-03", weekStartIndex);

  expect(listWeekdayInitials(weekStartIndex).join("")).toBe(expectedInitials);
  expect(firstWeek.indexOf("2027-03-01")).toBe(expectedColumnIndex);
});

test.each([
  ["America/Los_Angeles", "2027-03", 31],
  ["America/Los_Angeles", "2027-11", 30],
  ["Pacific/Auckland", "2027-04", 30],
  ["Europe/Lisbon", "2027-10", 31],
  // Here the clocks skipped the first hour of the month.
  ["America/Asuncion", "2023-10", 31],
  ["UTC", "2028-02", 29]
])("gives each day one slot in %s in %s", (timeZone, month, dayCount) => {
  setTimeZone(timeZone);

  const dayDates = buildMonthWeeks(month, 1).flat().filter(Boolean);

  expect(dayDates).toEqual(
    Array.from({ length: dayCount }, (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`)
  );
});

test.each(["Pacific/Auckland", "America/Los_Angeles"])(
  "puts 1 January 2027 in the Friday column in %s",
  (timeZone) => {
    setTimeZone(timeZone);

    expect(buildMonthWeeks("2027-01", 1)[0].indexOf("2027-01-01")).toBe(4);
  }
);

test.each([
  ["the current month", 2027, "2027-03-20", true, 2],
  ["the previous month early in a month, if both fit", 2027, "2027-03-14", true, 1],
  ["the current month early in a month, if only one fits", 2027, "2027-03-14", false, 2],
  ["January early in January", 2027, "2027-01-02", true, 0],
  ["January in another year", 2026, "2027-03-20", true, 0]
])("opens at %s", (_name, year, today, canFitTwoMonths, expectedIndex) => {
  expect(getInitialMonthIndex({ year, today, canFitTwoMonths })).toBe(expectedIndex);
});

test("lists every year back to the first stamp, with its count", () => {
  const monthCounts = [
    { month: "2027-03", stampCount: 2 },
    { month: "2027-01", stampCount: 3 },
    { month: "2018-06", stampCount: 1 }
  ];

  const years = listYearCounts(monthCounts, { selectedYear: 2027, lastYear: 2027 });

  expect(years.map(({ stampCount }) => stampCount)).toEqual([5, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});
