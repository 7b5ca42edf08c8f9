import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createAlbum } from "../../db/albums";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { listStoredStamps, saveStamp, typeCaption } from "../helpers/editor";
import { pickDateTime } from "../helpers/pickDateTime";
import { findButton, findHeading, pressControl, renderApp } from "../helpers/renderApp";

async function launchEditScreen(diary, stampId) {
  renderApp(diary.services);
  await screen.findByRole("tab", { name: "Today" });
  await act(async () => router.push(`/stamps/${stampId}/edit`));
  await findButton("Save changes");
}

test("changes the caption", async () => {
  const diary = await createTestDiary();
  await launchEditScreen(diary, await addTestStamp(diary, { caption: "Rany walk" }));

  await typeCaption("Rainy walk");
  await saveStamp("Save changes");

  expect(await findHeading("Rainy walk")).toBeOnTheScreen();
});

test("changes the album", async () => {
  const diary = await createTestDiary();
  await createAlbum(diary.database, "Walks");
  await launchEditScreen(diary, await addTestStamp(diary));

  await pressControl("Walks", "radio");
  await saveStamp("Save changes");

  expect(await screen.findByText("No. 1 / Mar · Walks")).toBeOnTheScreen();
});

test("renumbers both months when the day changes", async () => {
  const diary = await createTestDiary();
  const stampId = await addTestStamp(diary, { caption: "Moved", dayDate: "2027-03-01" });
  await addTestStamp(diary, { caption: "March" });
  await addTestStamp(diary, { caption: "February", dayDate: "2027-02-28" });
  await launchEditScreen(diary, stampId);

  await pressControl(/^Day:/);
  await pickDateTime(new Date("2027-02-27T12:00:00"));
  await findButton("Day: 27 February 2027");
  await saveStamp("Save changes");

  expect(await listStoredStamps(diary)).toMatchObject([
    { caption: "Moved", dayDate: "2027-02-27", seq: 1 },
    { caption: "February", seq: 2 },
    { caption: "March", seq: 1 }
  ]);
});

test("closes without a confirmation when nothing changed", async () => {
  const diary = await createTestDiary();
  await launchEditScreen(diary, await addTestStamp(diary));

  await pressControl("Close");

  expect(await screen.findByText("No. 1 / Mar")).toBeOnTheScreen();
});

test("asks before discarding a change", async () => {
  const diary = await createTestDiary();
  await launchEditScreen(diary, await addTestStamp(diary));

  await typeCaption("Rainy walk");
  await pressControl("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
