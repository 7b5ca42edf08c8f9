import { act, screen, waitFor } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { openEditor, saveStamp, waitForEditor } from "../helpers/editor";
import { findButton, findHeading, pressControl, renderApp } from "../helpers/renderApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {})
}));

describe("the date", () => {
  test("moves to the new day and its prompt at midnight", async () => {
    const { services } = await createTestDiary();
    renderApp(services);
    await screen.findByText("What would you like to remember?");

    services.clock.setTime("2027-03-15T00:00:01");
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(await findHeading("15 March")).toBeOnTheScreen();
    expect(await screen.findByText("How did the week begin?")).toBeOnTheScreen();
  });

  test("follows a time zone change and leaves the stamp on its day", async () => {
    setTimeZone("Pacific/Auckland");
    const diary = await createTestDiary();
    diary.services.clock.setTime("2027-01-01T09:00:00");
    await addTestStamp(diary, { caption: "First sunrise" });
    renderApp(diary.services);
    await findHeading("First sunrise");

    setTimeZone("America/Los_Angeles");
    await act(async () => diary.services.appState.setState("active"));

    expect(await findHeading("31 December")).toBeOnTheScreen();
    expect(await findHeading("Make today’s stamp")).toBeOnTheScreen();
  });
});

test("plays a haptic when a saved stamp appears", async () => {
  renderApp((await createTestDiary()).services);
  await openEditor();

  await saveStamp();

  await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));
});

test("switches between several stamps of the day", async () => {
  const diary = await createTestDiary();
  await addTestStamp(diary, { caption: "Breakfast" });
  await addTestStamp(diary, { caption: "Dinner" });
  renderApp(diary.services);
  await findHeading("Dinner");

  await pressControl("Stamp 1 of 2", "radio");

  expect(await findHeading("Breakfast")).toBeOnTheScreen();
});

test("opens a stamp in the viewer", async () => {
  const diary = await createTestDiary();
  await addTestStamp(diary, { caption: "Rainy walk" });
  renderApp(diary.services);

  await pressControl("Rainy walk, 14 March 2027");

  expect(await findButton("Edit")).toBeOnTheScreen();
});

test("opens the viewer on the displayed stamp of a day with several", async () => {
  const diary = await createTestDiary();
  await addTestStamp(diary, { caption: "Breakfast" });
  await addTestStamp(diary, { caption: "Dinner" });
  renderApp(diary.services);

  await pressControl("Dinner, 14 March 2027");

  expect(await findButton(/^Back of Dinner/)).toBeOnTheScreen();
});

test("says that the diary is being fetched during the first sync", async () => {
  const { services } = await createTestDiary();
  services.server.configure({ delayMs: 10_000 });

  renderApp(services);

  expect(await screen.findByText(/Fetching your diary/)).toBeOnTheScreen();
});

describe("picking a photo", () => {
  test("asks before a second stamp on one day", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary);
    renderApp(diary.services);

    await pressControl("Library");

    expect(await screen.findByText(/Today already has a stamp/)).toBeOnTheScreen();
    expect(diary.services.photoPicker.pickPhoto).not.toHaveBeenCalled();
  });

  test("opens the editor once a second stamp is confirmed", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary);
    renderApp(diary.services);
    await pressControl("Library");

    await pressControl("Add another");

    expect(await waitForEditor()).toBeOnTheScreen();
  });

  test("explains a denied camera permission and offers the settings", async () => {
    const { services } = await createTestDiary();
    services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    renderApp(services);

    await pressControl("Camera");
    await findHeading("Camera access is off");
    await pressControl("Open Settings");

    await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
    expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
  });

  test("explains a denied camera permission after the confirmation of a second stamp", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary);
    diary.services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    renderApp(diary.services);
    await pressControl("Camera");

    await pressControl("Add another");
    // act() batches its updates, so one render both closes the first dialog and opens the second.
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await findHeading("Camera access is off")).toBeOnTheScreen();
  });

  test("reports a picker failure", async () => {
    const { services } = await createTestDiary();
    services.photoPicker.pickPhoto.mockRejectedValue(new Error("Cannot load representation"));
    renderApp(services);

    await pressControl("Library");

    expect(await screen.findByText(/We couldn’t get that photo/)).toBeOnTheScreen();
  });

  test("shows no message when the picker is cancelled", async () => {
    const { services } = await createTestDiary();
    services.photoPicker.pickPhoto.mockResolvedValue(null);
    const app = renderApp(services);

    await pressControl("Library");

    expect(services.photoPicker.pickPhoto).toHaveBeenCalled();
    expect(screen.queryByText(/We couldn’t/)).toBeNull();
    expect(app.getPathname()).toBe("/");
  });

  test("opens the Paywall when the membership has expired", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary, { caption: "Rainy walk" });
    diary.services.billing.configure({ status: "expired" });
    const app = renderApp(diary.services);
    await findHeading("Rainy walk");

    await pressControl("Camera");

    expect(app.getPathname()).toBe("/paywall");
    expect(diary.services.photoPicker.pickPhoto).not.toHaveBeenCalled();
  });
});

describe("On this day", () => {
  test("shows a stamp from an earlier year", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary, { caption: "First swim", dayDate: "2025-03-14" });

    renderApp(diary.services);

    const name = "2 years ago: First swim, 14 March 2025";
    expect(await findButton(name)).toBeOnTheScreen();
  });

  test("disappears on a day without earlier stamps", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary, { dayDate: "2026-03-14" });
    renderApp(diary.services);
    await findHeading("On this day");

    diary.services.clock.setTime("2027-03-15T08:00:00");
    await act(async () => diary.services.appState.setState("active"));

    await screen.findByText("How did the week begin?");
    expect(screen.queryByText("On this day")).toBeNull();
  });
});
