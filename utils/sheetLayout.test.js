import { buildSheetRows, calculateSheetGrid } from "./sheetLayout";

test("splits each month into a header and rows of stamps", () => {
  const monthCounts = [
    { month: "2027-03", stampCount: 4 },
    { month: "2027-02", stampCount: 3 }
  ];

  expect(buildSheetRows(monthCounts, 3)).toMatchObject([
    { type: "header", month: "2027-03", stampCount: 4 },
    { type: "stamps", startIndex: 0, endIndex: 3, isLast: false },
    { type: "stamps", startIndex: 3, endIndex: 4, isLast: true },
    { type: "header", month: "2027-02", stampCount: 3 },
    { type: "stamps", startIndex: 0, endIndex: 3, isLast: true }
  ]);
});

test("gives each row of stamps the month of the nearer sheet", () => {
  const monthCounts = ["2027-03", "2027-01"].map((month) => ({ month, stampCount: 6 }));

  const rows = buildSheetRows(monthCounts, 3).filter(({ type }) => type === "stamps");

  const expectedMonths = ["2027-03", "2027-01", "2027-03", "2027-01"];
  expect(rows.map(({ adjacentMonth }) => adjacentMonth)).toEqual(expectedMonths);
});

test.each([
  [320, { columnCount: 3, stampSize: 74 }],
  [390, { columnCount: 3, stampSize: 98 }],
  [600, { columnCount: 4, stampSize: 123 }]
])("fits the grid to a width of %d", (listWidth, expectedGrid) => {
  expect(calculateSheetGrid(listWidth)).toEqual(expectedGrid);
});
