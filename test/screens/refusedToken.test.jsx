import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { createAlbum } from "../../db/albums";
import { listPageElements, listPageIds } from "../../db/pages";
import { createScrapbook } from "../../db/scrapbooks";
import { getSignatureStrokes } from "../../db/signature";
import { chooseMenuAction } from "../helpers/actionMenu";
import { layOutCanvas } from "../helpers/canvas";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { drawStroke } from "../helpers/drawStroke";
import { listStoredStamps, openEditor, typeCaption, waitForEditor } from "../helpers/editor";
import { findButton, findHeading, pressControl, renderApp } from "../helpers/renderApp";

const CAMERA_PHOTO = { uri: "file:///cache/camera.jpg", mimeType: "image/jpeg" };

let diary;

const findSessionNotice = () => screen.findByText(/Your session ended/);
const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function waitForPicker() {
  return waitFor(() => expect(diary.services.photoPicker.pickPhoto).toHaveBeenCalled());
}

/** Makes the server answer 401, and foregrounds the app so that it sends a request. */
async function refuseToken() {
  diary.services.server.configure({ isUnauthorized: true });
  await act(async () => diary.services.appState.setState("active"));
  await advanceTimers(1000);
}

/** Leaves the next call of `mockFunction` pending. Returns the function that resolves it. */
function deferResult(mockFunction) {
  let resolveResult;
  mockFunction.mockReturnValueOnce(new Promise((resolve) => (resolveResult = resolve)));
  return (result) => act(async () => resolveResult(result));
}

beforeEach(async () => {
  diary = await createTestDiary();
});

describe("in the Punch out editor", () => {
  beforeEach(async () => {
    renderApp(diary.services);
    await openEditor();
    await typeCaption("Rainy walk");
    await refuseToken();
  });

  test("shows Welcome after the draft is saved", async () => {
    await pressControl("Save stamp");

    await findSessionNotice();
    expect(await listStoredStamps(diary)).toMatchObject([{ caption: "Rainy walk" }]);
  });

  test("shows Welcome after the draft is discarded", async () => {
    await pressControl("Close");
    await pressControl("Discard");

    expect(await findSessionNotice()).toBeOnTheScreen();
  });

  test("sends no further request while the draft is open", async () => {
    const sendRequest = jest.spyOn(diary.services.server, "sendRequest");

    await act(async () => diary.services.appState.setState("active"));
    await advanceTimers(60_000);

    expect(screen.getByDisplayValue("Rainy walk")).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test("opens Today with the saved stamp after the next sign-in", async () => {
    await pressControl("Save stamp");
    await findSessionNotice();
    diary.services.server.configure({ isUnauthorized: false });

    await pressControl("Sign in with email");

    expect(await findButton("Rainy walk, 14 March 2027")).toBeOnTheScreen();
  });
});

describe("while the camera is open", () => {
  let closeCamera;

  beforeEach(async () => {
    closeCamera = deferResult(diary.services.photoPicker.pickPhoto);
    renderApp(diary.services);
    await pressControl(/Friday 12 March 2027/);
    await chooseMenuAction("Camera");
    await waitForPicker();
    await refuseToken();
  });

  test("opens the editor with the photo", async () => {
    await closeCamera(CAMERA_PHOTO);

    expect(await waitForEditor()).toBeOnTheScreen();
  });

  test("shows Welcome after the camera is cancelled", async () => {
    await closeCamera(null);

    expect(await findSessionNotice()).toBeOnTheScreen();
  });

  test("recovers Android's pending photo, although the token is refused again", async () => {
    screen.unmount();
    diary.services.server.configure({ delayMs: 5000 });
    const resolvePendingPhoto = deferResult(diary.services.photoPicker.getPendingPhoto);
    renderApp(diary.services);
    await findButton("Library");
    await advanceTimers(6000);

    await resolvePendingPhoto(CAMERA_PHOTO);

    expect(await waitForEditor()).toBeOnTheScreen();
  });
});

test("opens no camera from a menu that has outlived the session", async () => {
  renderApp(diary.services);
  await pressControl(/Friday 12 March 2027/);
  await refuseToken();

  await chooseMenuAction("Camera");

  await advanceTimers(1000);
  expect(diary.services.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

test("shows Welcome after the Edit stamp screen has saved", async () => {
  const stampId = await addTestStamp(diary, { caption: "Rany walk" });
  renderApp(diary.services);
  await screen.findByRole("tab", { name: "Today" });
  await act(async () => router.push(`/stamps/${stampId}/edit`));
  await findButton("Save changes");
  await typeCaption("Rainy walk");
  await refuseToken();

  await pressControl("Save changes");

  await findSessionNotice();
  expect(await listStoredStamps(diary)).toMatchObject([{ caption: "Rainy walk" }]);
});

test("shows Welcome after a name sheet has saved", async () => {
  renderApp(diary.services, "/walls");
  await pressControl("New wall");
  await fireEventAsync.changeText(await screen.findByLabelText("Wall name"), "Spring");
  await refuseToken();

  await pressControl("Create wall");

  await findSessionNotice();
  expect(await diary.database.listRows("SELECT name FROM walls")).toEqual([{ name: "Spring" }]);
});

test("shows Welcome after a page caption sheet has saved", async () => {
  const scrapbookId = await createScrapbook(diary.database, "Lisbon weekend");
  const [pageId] = await listPageIds(diary.database, scrapbookId);
  renderApp(diary.services, `/scrapbooks/${scrapbookId}`);
  await layOutCanvas();
  await pressControl("Caption");
  const field = await screen.findByPlaceholderText("Low tide, no plans.");
  await fireEventAsync.changeText(field, "Low tide");
  await refuseToken();

  await pressControl("Add caption");

  await findSessionNotice();
  expect(await listPageElements(diary.database, pageId)).toMatchObject([{ text: "Low tide" }]);
});

describe("in Signature Setup", () => {
  beforeEach(async () => {
    diary = await createTestDiary({ onboardingDone: false });
    diary.services.billing.configure({ status: "none" });
    renderApp(diary.services);
    await findHeading("Draw your mark");
  });

  test("shows Welcome after the drawing is saved", async () => {
    await drawStroke([{ x: 100, y: 100 }]);
    await refuseToken();

    await pressControl("Save");

    await findSessionNotice();
    expect(await getSignatureStrokes(diary.database)).toHaveLength(1);
  });

  test("shows Welcome at once while the pad is empty", async () => {
    await refuseToken();

    expect(await findSessionNotice()).toBeOnTheScreen();
  });
});

test("a menu action from an ended session does not retain the next session", async () => {
  await createAlbum(diary.database, "Walks");
  renderApp(diary.services, "/albums");
  await pressControl("Options for Walks");
  await refuseToken();
  await chooseMenuAction("Rename album");
  diary.services.server.configure({ isUnauthorized: false });
  await pressControl("Sign in with email");
  await screen.findByRole("tab", { name: "Today" });

  await refuseToken();

  expect(await findSessionNotice()).toBeOnTheScreen();
});
