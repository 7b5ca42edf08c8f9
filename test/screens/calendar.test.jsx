import { act, screen } from "@testing-library/react-native";
import { useCalendars } from "expo-localization";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  useCalendars: jest.fn()
}));

let diary;

beforeEach(async () => {
  diary = await createTestDiary();
  useCalendars.mockReturnValue([{ firstWeekday: 2 }]);
});

const openCalendar = () => renderApp(diary.services, "/calendar");

test("tells days with stamps from empty past days", async () => {
  await addTestStamp(diary, { dayDate: "2027-03-12" });
  openCalendar();

  expect(await findButton("Friday 12 March 2027, 1 stamp")).toBeEnabled();
  expect(
    await findButton("Thursday 11 March 2027, no stamp. Add a stamp for this day")
  ).toBeEnabled();
});

test("shows no empty days before the first sync has brought any stamp", async () => {
  diary.services.server.configure({ isOffline: true });
  openCalendar();

  await findButton("Try again");

  expect(screen.queryByRole("button", { name: /no stamp/ })).toBeNull();
});

test("disables future days", async () => {
  openCalendar();

  expect(await findButton("Monday 15 March 2027, still to come")).toBeDisabled();
});

test("opens the Paywall from an empty day without an entitlement", async () => {
  diary.services.billing.configure({ status: "expired" });
  const app = openCalendar();

  await pressControl(/^Thursday 11 March 2027, no stamp/);

  expect(app.getPathname()).toBe("/paywall");
});

describe("a day with two stamps", () => {
  beforeEach(async () => {
    await addTestStamp(diary, { dayDate: "2027-03-12", caption: "Morning" });
    await addTestStamp(diary, { dayDate: "2027-03-12", caption: "Evening" });
    openCalendar();
    await pressControl("Friday 12 March 2027, 2 stamps");
    await screen.findByText("Morning");
  });

  test("pages through them in the viewer", async () => {
    await pressControl("Next stamp");

    expect(screen.getByText("Evening")).toBeOnTheScreen();
    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  test("gives the slot to the second and lowers the count when the first is deleted", async () => {
    await pressControl("Delete");
    await pressControl("Delete stamp");
    await screen.findByText("Evening");
    await pressControl("Close");

    expect(await findButton("Friday 12 March 2027, 1 stamp")).toBeOnTheScreen();
  });
});

test("steps back a year", async () => {
  await addTestStamp(diary, { dayDate: "2026-01-05" });
  openCalendar();

  await pressControl("Previous year");

  expect(await findButton("Monday 5 January 2026, 1 stamp")).toBeOnTheScreen();
});

test("does not step past the current year", async () => {
  openCalendar();

  expect(await findButton("Next year")).toBeDisabled();
});

test("jumps to a year from the picker", async () => {
  await addTestStamp(diary, { dayDate: "2018-01-05" });
  openCalendar();

  await pressControl("2027, choose a year");
  await pressControl("2018, 1 stamp", "radio");

  expect(await findButton("Friday 5 January 2018, 1 stamp")).toBeOnTheScreen();
});

test("moves to the new day and year at midnight", async () => {
  const { clock, appState } = diary.services;
  clock.setTime("2027-12-31T23:59:00");
  openCalendar();
  await findButton("2027, choose a year");

  clock.advanceTime(120_000);
  await act(async () => appState.setState("active"));

  expect(await findButton(/^Today, Saturday 1 January 2028, no stamp/)).toBeEnabled();
});

test("keeps a stamp made on 1 January in Auckland on that day in Los Angeles", async () => {
  setTimeZone("Pacific/Auckland");
  diary.services.clock.setTime("2028-01-01T09:00:00+13:00");
  await addTestStamp(diary);
  setTimeZone("America/Los_Angeles");
  openCalendar();
  await screen.findByRole("button", { name: "Next year", disabled: false });

  await pressControl("Next year");

  expect(await findButton("Saturday 1 January 2028, 1 stamp")).toBeEnabled();
});

test.each([
  ["Sunday", 1, "SMTWTFS"],
  ["Monday", 2, "MTWTFSS"],
  ["Saturday", 7, "SSMTWTF"]
])("follows a device whose week starts on %s", async (_name, firstWeekday, expectedInitials) => {
  useCalendars.mockReturnValue([{ firstWeekday }]);
  openCalendar();

  const initials = await screen.findAllByText(/^[SMTWF]$/, { includeHiddenElements: true });

  expect(
    initials
      .slice(0, 7)
      .map((text) => text.props.children)
      .join("")
  ).toBe(expectedInitials);
});
