import { act, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import OffscreenPicture from "../../components/Sharing/OffscreenPicture";
import { chooseMenuAction } from "../helpers/actionMenu";
import { createFullDiary } from "../helpers/archives";
import { addTestDevice } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";
import { syncTestDiary } from "../helpers/sync";

let diary;
let services;
beforeEach(async () => {
  diary = await createFullDiary();
  ({ services } = diary);
  services.billing.configure({ status: "expired" });
});

// The picture is hidden from accessibility, so it has no role to find it by.
async function findOffscreenPicture() {
  return within(await waitFor(() => screen.UNSAFE_getByType(OffscreenPicture)));
}

async function findOffscreenPhotos() {
  return (await findOffscreenPicture()).UNSAFE_getAllByType(Image);
}

async function finishLoading(photos) {
  await act(async () => photos.forEach((photo) => photo.props.onLoadEnd()));
  await act(async () => jest.runOnlyPendingTimers());
}

async function waitForSentFile() {
  await waitFor(() => expect(services.sharing.sentFiles).toHaveLength(1));
  return services.sharing.sentFiles[0];
}

async function requestWallPicture() {
  renderApp(services, `/walls/${diary.wallId}`);
  await pressControl("Share wall");
}

async function chooseScrapbookAction(label) {
  renderApp(services, `/scrapbooks/${diary.scrapbookId}`);
  await pressControl("Scrapbook options");
  await chooseMenuAction(label);
}

test("shares a stamp as a PNG", async () => {
  renderApp(services, "/collection");
  await pressControl(/^Rainy walk,/);

  await pressControl("Share");
  await finishLoading(await findOffscreenPhotos());

  expect(await waitForSentFile()).toMatchObject({
    fileName: "Stamp 2027-03-14.png",
    mimeType: "image/png"
  });
});

test("draws a caption in any script on a shared stamp", async () => {
  renderApp(services, "/collection");
  await pressControl(/^海辺の散歩 🐕,/);

  await pressControl("Share");

  const picture = await findOffscreenPicture();
  expect(picture.getByText("海辺の散歩 🐕", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("shares a page under its scrapbook's title", async () => {
  await chooseScrapbookAction("Share page");
  await finishLoading(await findOffscreenPhotos());

  expect((await waitForSentFile()).fileName).toBe("Lisbon weekend 1.jpg");
});

test("captures a wall only after its last photo has loaded", async () => {
  await requestWallPicture();
  const [firstPhoto, lastPhoto] = await findOffscreenPhotos();

  await finishLoading([firstPhoto]);
  expect(services.renderer.captureView).not.toHaveBeenCalled();
  await finishLoading([lastPhoto]);

  expect((await waitForSentFile()).fileName).toBe("Spring.jpg");
});

test("shares nothing after Cancel", async () => {
  await requestWallPicture();
  await findOffscreenPhotos();

  await pressControl("Cancel");

  expect(screen.queryByText("Making your picture…")).toBeNull();
  expect(services.sharing.sentFiles).toEqual([]);
});

test("explains a failed capture", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  services.renderer.captureView.mockRejectedValue(new Error("disk full"));
  await requestWallPicture();

  await finishLoading(await findOffscreenPhotos());

  expect(await screen.findByText(/We couldn’t make that picture/)).toBeOnTheScreen();
});

test("asks to wait for a photo that has not been downloaded", async () => {
  await syncTestDiary(diary);
  const otherDevice = await addTestDevice(diary);
  await syncTestDiary(otherDevice);
  ({ services } = otherDevice);
  services.network.setState({ isOnline: false, isMetered: false });
  services.photoStorage.files.clear();

  await requestWallPicture();

  expect(await screen.findByText(/A photo hasn’t reached this phone yet/)).toBeOnTheScreen();
});

test("prints a month", async () => {
  renderApp(services, "/collection");

  await pressControl("Print March 2027");

  expect(await waitForSentFile()).toMatchObject({
    fileName: "March 2027.pdf",
    mimeType: "application/pdf"
  });
});

test("renders no PDF after Cancel", async () => {
  let finishFileCheck;
  renderApp(services, "/collection");
  await findButton("Print March 2027");
  const fileCheck = new Promise((resolve) => (finishFileCheck = () => resolve(true)));
  services.photoStorage.hasFile = () => fileCheck;
  await pressControl("Print March 2027");

  await pressControl("Cancel");
  await act(async () => finishFileCheck());

  expect(services.renderer.createPdf).not.toHaveBeenCalled();
});

test("deletes a PDF after sharing it", async () => {
  renderApp(services, "/collection");

  await pressControl("Print March 2027");

  await waitForSentFile();
  await waitFor(() => expect(services.photoStorage.temporaryFiles.size).toBe(0));
});

test("prints a scrapbook", async () => {
  await chooseScrapbookAction("Print scrapbook");

  expect((await waitForSentFile()).bytes.toString()).toContain("Low tide");
});
