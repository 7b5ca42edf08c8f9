import { act, screen, waitFor } from "@testing-library/react-native";
import { getStamp } from "../../db/stampQueries";
import { deleteStamps } from "../../db/stamps";
import { createFullDiary, exportArchive, getPhotoPath } from "../helpers/archives";
import { addTestDevice, createTestDiary } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";
import { syncTestDiary } from "../helpers/sync";

async function importFile({ services }, bytes) {
  services.archivePicker.queueFile(bytes);
  renderApp(services, "/export");
  await pressControl("Import an archive");
}

/** Blocks each call of `photoStorage[methodName]`. Returns the function that unblocks them. */
function blockPhotoStorage({ photoStorage }, methodName) {
  const callMethod = photoStorage[methodName];
  let unblockCalls;
  const unblocked = new Promise((resolve) => (unblockCalls = resolve));
  photoStorage[methodName] = (...parameters) => unblocked.then(() => callMethod(...parameters));
  return unblockCalls;
}

describe("export", () => {
  test("shares the archive without a membership", async () => {
    const { services } = await createFullDiary();
    services.billing.configure({ status: "expired" });
    renderApp(services, "/export");

    await pressControl("Export my diary");
    await pressControl("Save or send");

    expect(services.sharing.sentFiles).toMatchObject([
      { fileName: "Stamplet diary 2027-03-14.zip", mimeType: "application/zip" }
    ]);
  });

  test("releases the archive on Done", async () => {
    const { services } = await createFullDiary();
    renderApp(services, "/export");
    await pressControl("Export my diary");
    await pressControl("Save or send");

    await pressControl("Done");

    expect(services.photoStorage.temporaryFiles.size).toBe(0);
  });

  test("can be cancelled while it shows progress", async () => {
    const { services } = await createFullDiary();
    const unblockReads = blockPhotoStorage(services, "readBytes");
    renderApp(services, "/export");
    await pressControl("Export my diary");
    await screen.findByText("0 of 2 photos");

    await pressControl("Cancel");
    await act(async () => unblockReads());

    expect(await findButton("Export my diary")).toBeOnTheScreen();
    expect(services.photoStorage.temporaryFiles.size).toBe(0);
  });

  test("names the day of a missing photo", async () => {
    const diary = await createFullDiary();
    await diary.services.photoStorage.deleteFile(getPhotoPath(diary, diary.stampIds[0]));
    renderApp(diary.services, "/export");

    await pressControl("Export my diary");

    expect(
      await screen.findByText(/1 photo from 14 March 2027 isn’t on this phone/)
    ).toBeOnTheScreen();
  });

  test("offers to download the remaining photos on a metered network", async () => {
    const diary = await createFullDiary();
    await syncTestDiary(diary);
    const { services } = await addTestDevice(diary);
    services.network.setState({ isOnline: true, isMetered: true });
    renderApp(services, "/export");
    await screen.findByText(/2 photos aren’t on this phone yet/);

    await pressControl("Download now");

    await waitFor(() => expect(screen.queryByText(/on this phone yet/)).toBeNull());
  });

  test("is disabled for an empty diary", async () => {
    renderApp((await createTestDiary()).services, "/export");

    expect(await findButton("Export my diary")).toBeDisabled();
  });
});

describe("import", () => {
  test("leads to the imported stamps", async () => {
    await importFile(await createTestDiary(), await exportArchive(await createFullDiary()));
    await screen.findByText("2 stamps joined your diary.");

    await pressControl("See my Collection");

    expect(await findButton(/Rainy walk/)).toBeOnTheScreen();
  });

  test("can be cancelled while it shows progress", async () => {
    const diary = await createTestDiary();
    const unblockWrites = blockPhotoStorage(diary.services, "writeBytes");
    await importFile(diary, await exportArchive(await createFullDiary()));
    await screen.findByText("0 of 2 photos");

    await pressControl("Cancel");
    await act(async () => unblockWrites());

    expect(await screen.findByText("No stamps yet")).toBeOnTheScreen();
    expect(diary.services.photoStorage.files.size).toBe(0);
  });

  test("opens the Paywall without a membership", async () => {
    const diary = await createTestDiary();
    diary.services.billing.configure({ status: "expired" });

    await importFile(diary, Buffer.alloc(0));

    await waitFor(() => expect(screen).toHavePathname("/paywall"));
    expect(diary.services.archivePicker.pickArchive).not.toHaveBeenCalled();
  });

  test("explains a refusal", async () => {
    await importFile(await createTestDiary(), Buffer.from("not an archive"));

    expect(await screen.findByText(/That file isn’t a ZIP archive/)).toBeOnTheScreen();
  });

  test("deletes its copy of a refused file", async () => {
    const diary = await createTestDiary();

    await importFile(diary, Buffer.from("not an archive"));

    await screen.findByText("Nothing was imported");
    expect(diary.services.photoStorage.temporaryFiles.size).toBe(0);
  });

  test("offers to restore a stamp that was deleted since", async () => {
    const diary = await createFullDiary();
    const archive = await exportArchive(diary);
    await deleteStamps(diary.database, [diary.stampIds[0]]);
    await importFile(diary, archive);

    await pressControl("Bring back");

    await screen.findByText("1 stamp joined your diary.");
    expect(await getStamp(diary.database, diary.stampIds[0])).not.toBeNull();
  });
});
