import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { chooseMenuAction } from "../helpers/actionMenu";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import {
  listStoredStamps,
  openEditor,
  saveStamp,
  typeCaption,
  waitForEditor
} from "../helpers/editor";
import { pickDateTime } from "../helpers/pickDateTime";
import { findButton, findHeading, pressControl, renderApp } from "../helpers/renderApp";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

async function launchEditor(diary) {
  renderApp(diary.services);
  await openEditor();
}

describe("saving", () => {
  test("joins the lines of a pasted caption", async () => {
    const diary = await createTestDiary();
    await launchEditor(diary);

    await typeCaption("Rainy\r\nwalk");
    await saveStamp();

    expect(await listStoredStamps(diary)).toMatchObject([{ caption: "Rainy walk" }]);
  });

  test("shows the stamp on Today and as No. 1 in the Collection", async () => {
    await launchEditor(await createTestDiary());

    await typeCaption("Rainy walk");
    await saveStamp();

    expect(await findButton("Rainy walk, 14 March 2027")).toBeOnTheScreen();
    await pressControl("Collection", "tab");
    expect(await findButton("Rainy walk, 14 March 2027, No. 1 / Mar")).toBeOnTheScreen();
  });

  test("deletes every temporary file", async () => {
    const diary = await createTestDiary();
    await launchEditor(diary);

    await saveStamp();

    await waitFor(() => expect(diary.services.photoStorage.temporaryFiles.size).toBe(0));
  });

  test("creates one stamp when Save is tapped twice", async () => {
    const diary = await createTestDiary();
    await launchEditor(diary);
    const saveButton = await findButton("Save stamp");

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText("No. 1 / Mar");
    expect(await listStoredStamps(diary)).toHaveLength(1);
  });

  test("reuses the photo that was rendered while the user typed", async () => {
    const diary = await createTestDiary();
    const { manipulate } = diary.services.imageManipulator;
    await launchEditor(diary);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    manipulate.mockClear();

    await saveStamp();

    expect(manipulate).not.toHaveBeenCalled();
  });

  test("stores the zoomed crop", async () => {
    const diary = await createTestDiary();
    await launchEditor(diary);

    await fireEventAsync(screen.getByLabelText("Zoom"), "valueChange", 2);
    await saveStamp();

    const { crop_rect: cropRect } = await diary.database.getRow("SELECT crop_rect FROM stamps");
    expect(JSON.parse(cropRect)).toEqual({ x: 0.3125, y: 0.25, w: 0.375, h: 0.5 });
  });

  test("assigns the stamp to an album created in the editor", async () => {
    await launchEditor(await createTestDiary());

    await pressControl("New album");
    await fireEventAsync.changeText(await screen.findByLabelText("Album name"), "Walks");
    await pressControl("Create album");
    await screen.findByRole("radio", { name: "Walks", checked: true });
    await saveStamp();

    expect(await screen.findByText("No. 1 / Mar · Walks")).toBeOnTheScreen();
  });
});

describe("when storage is full", () => {
  async function saveWithFullStorage() {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const diary = await createTestDiary();
    const { photoStorage } = diary.services;
    await launchEditor(diary);
    await typeCaption("Rainy walk");
    jest
      .spyOn(photoStorage, "writeBytes")
      .mockImplementationOnce(async (path, bytes) => photoStorage.files.set(path, bytes))
      .mockRejectedValueOnce(new Error("ENOSPC"));
    await pressControl("Save stamp");
    await screen.findByText(/We couldn’t save your stamp/);
    return diary;
  }

  test("leaves no stamp and no file", async () => {
    const diary = await saveWithFullStorage();

    expect(await listStoredStamps(diary)).toEqual([]);
    expect(diary.services.photoStorage.files.size).toBe(0);
  });

  test("keeps the draft for another attempt", async () => {
    const diary = await saveWithFullStorage();

    await saveStamp();

    expect(await listStoredStamps(diary)).toMatchObject([{ caption: "Rainy walk" }]);
  });
});

test("explains a photo that cannot be decoded", async () => {
  const { services } = await createTestDiary();
  services.imageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error("Loading bitmap failed")),
    release() {}
  });
  renderApp(services);

  await pressControl("Library");

  expect(await screen.findByText("We couldn’t open that photo")).toBeOnTheScreen();
});

describe("the caption", () => {
  test("accepts 80 family emoji", async () => {
    const diary = await createTestDiary();
    await launchEditor(diary);

    await typeCaption(FAMILY_EMOJI.repeat(80));
    await saveStamp();

    expect(await listStoredStamps(diary)).toMatchObject([{ caption: FAMILY_EMOJI.repeat(80) }]);
  });

  test("keeps text past the limit and disables Save", async () => {
    await launchEditor(await createTestDiary());

    await typeCaption(`${"한".repeat(80)}ㄱ`);

    expect(screen.getByDisplayValue(`${"한".repeat(80)}ㄱ`)).toBeOnTheScreen();
    expect(screen.getByText("81/80")).toBeOnTheScreen();
    expect(await findButton("Save stamp")).toBeDisabled();
  });

  test("shows markup and every script as typed", async () => {
    const caption = `<b>100%</b> _"Київ" 東京 مرحبا 🌧️'`;
    await launchEditor(await createTestDiary());

    await typeCaption(caption);
    await saveStamp();

    expect(await findHeading(caption)).toBeOnTheScreen();
  });
});

describe("the date", () => {
  test("stays as previewed when Save comes after midnight", async () => {
    const diary = await createTestDiary();
    diary.services.clock.setTime("2027-03-14T23:59:00");
    await launchEditor(diary);
    await typeCaption("Late walk");

    diary.services.clock.setTime("2027-03-15T00:01:00");
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await saveStamp();

    expect(await listStoredStamps(diary)).toMatchObject([
      { caption: "Late walk", dayDate: "2027-03-14" }
    ]);
  });

  test("never moves to a future day", async () => {
    const diary = await createTestDiary();
    await launchEditor(diary);

    await pressControl(/^Day:/);
    await pickDateTime(new Date("2027-03-15T12:00:00"));
    await saveStamp();

    expect(await listStoredStamps(diary)).toMatchObject([{ dayDate: "2027-03-14" }]);
  });

  test("asks before moving to a day that has a stamp", async () => {
    const diary = await createTestDiary();
    await addTestStamp(diary, { dayDate: "2027-03-02" });
    await launchEditor(diary);

    await pressControl(/^Day:/);
    await pickDateTime(new Date("2027-03-02T12:00:00"));
    await findButton("Day: 2 March 2027");
    await pressControl("Save stamp");

    expect(await screen.findByText(/2 March already has a stamp/)).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  test("asks on Close, and keeps the draft", async () => {
    await launchEditor(await createTestDiary());
    await typeCaption("Rainy walk");

    await pressControl("Close");
    await pressControl("Keep editing");

    await waitFor(() => expect(screen.queryByText("Discard this stamp?")).not.toBeOnTheScreen());
    expect(screen.getByDisplayValue("Rainy walk")).toBeOnTheScreen();
  });

  test("asks on system back navigation, and deletes the photo on Discard", async () => {
    const { services } = await createTestDiary();
    await launchEditor({ services });

    await act(async () => router.back());
    await pressControl("Discard");

    await waitFor(() => expect(services.photoStorage.temporaryFiles.size).toBe(0));
    expect(screen.getByText("Make today’s stamp")).toBeOnTheScreen();
  });
});

test("opens Android's pending photo for the intended day", async () => {
  const { services } = await createTestDiary();
  services.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  renderApp(services);
  await pressControl(/Friday 12 March 2027/);
  await chooseMenuAction("Camera");
  await waitFor(() => expect(services.photoPicker.pickPhoto).toHaveBeenCalled());

  screen.unmount();
  const photo = { uri: "file:///cache/camera.jpg", mimeType: "image/jpeg" };
  services.photoPicker.getPendingPhoto.mockResolvedValueOnce(photo);
  renderApp(services);

  await waitForEditor();
  expect(await findButton("Day: 12 March 2027")).toBeOnTheScreen();
});

describe("the temporary photos of an earlier process", () => {
  test("are deleted at launch if they are over an hour old", async () => {
    const { services } = await createTestDiary();
    const deletePhotos = jest.spyOn(services.photoStorage, "deleteTemporaryPhotosBefore");

    renderApp(services);

    const expectedInstant = new Date("2027-03-14T09:00:00").getTime();
    await waitFor(() => expect(deletePhotos).toHaveBeenCalledWith(expectedInstant));
  });

  test("are kept until Android's pending photo has been read", async () => {
    const { services } = await createTestDiary();
    const deletePhotos = jest.spyOn(services.photoStorage, "deleteTemporaryPhotosBefore");
    services.photoPicker.getPendingPhoto.mockReturnValue(new Promise(() => {}));

    renderApp(services);

    await findButton("Library");
    expect(deletePhotos).not.toHaveBeenCalled();
  });
});
