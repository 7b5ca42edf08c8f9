import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { addSignatureToPage, listPageIds } from "../../db/pages";
import { createScrapbook } from "../../db/scrapbooks";
import { getSignatureStrokes, saveSignature } from "../../db/signature";
import { fitSignature } from "../../utils/signaturePath";
import { layOutCanvas } from "../helpers/canvas";
import { addTestDevice, createTestDiary } from "../helpers/diary";
import { drawStroke } from "../helpers/drawStroke";
import { findHeading, pressControl, renderApp } from "../helpers/renderApp";
import { syncTestDiary } from "../helpers/sync";
import { createTestServices } from "../services/testServices";

const STROKE = [
  { x: 40, y: 200 },
  { x: 120, y: 90 },
  { x: 900, y: -30 }
];
const SAVED_STROKES = [[{ x: 0.5, y: 0.5, t: 0 }]];

async function openSignatureSetup() {
  const diary = await createTestDiary({ onboardingDone: false });
  diary.services.billing.configure({ status: "none" });
  renderApp(diary.services);
  return diary;
}

test("appears after the first sign-in, with Save disabled until a stroke is drawn", async () => {
  renderApp(await createTestServices());

  await pressControl("Sign in with email");

  expect(await findHeading("Draw your mark")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  await drawStroke(STROKE);
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("counts a dot as a stroke", async () => {
  await openSignatureSetup();

  await drawStroke([{ x: 100, y: 100 }]);

  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("disables Save again after Clear", async () => {
  await openSignatureSetup();
  await drawStroke(STROKE);

  await pressControl("Clear");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("leads to the Paywall", async () => {
  await openSignatureSetup();
  await drawStroke(STROKE);

  await pressControl("Save");

  expect(await findHeading("Keep the whole year")).toBeOnTheScreen();
});

test("saves the stroke clamped to the pad", async () => {
  const { database } = await openSignatureSetup();
  await drawStroke(STROKE);

  await pressControl("Save");

  await findHeading("Keep the whole year");
  expect(await getSignatureStrokes(database)).toMatchObject([[{}, {}, { x: 1, y: 0 }]]);
});

test("completes onboarding on the server with the ready-made mark", async () => {
  const { services, user } = await openSignatureSetup();

  await pressControl("Use a ready-made mark");
  await pressControl("Save");

  await waitFor(() =>
    expect(services.server.getAccount(user.authSubject).user.onboardingDone).toBe(true)
  );
});

test("leaves no setup screen behind Today", async () => {
  await openSignatureSetup();
  await drawStroke(STROKE);

  await pressControl("Save");
  await pressControl("Start my free week");

  await screen.findByRole("tab", { name: "Today", selected: true });
  expect(router.canGoBack()).toBe(false);
});

test("is available offline", async () => {
  const { services } = await createTestDiary({ onboardingDone: false });
  services.server.configure({ isOffline: true });

  renderApp(services);

  expect(await findHeading("Draw your mark")).toBeOnTheScreen();
});

test("never appears while the first sync is fetching the account's signature", async () => {
  const firstDiary = await createTestDiary({ onboardingDone: false });
  await saveSignature(firstDiary.database, SAVED_STROKES);
  await syncTestDiary(firstDiary);
  const { services } = await addTestDevice(firstDiary);
  services.server.configure({ delayMs: 500 });
  let wasSetupShown = false;

  renderApp(services);

  await waitFor(() => {
    wasSetupShown ||= screen.queryByText("Draw your mark") !== null;
    expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
  });
  expect(wasSetupShown).toBe(false);
});

test("is redrawn from Settings without a membership", async () => {
  const { services, database } = await createTestDiary();
  services.billing.configure({ status: "expired" });
  await saveSignature(database, SAVED_STROKES);
  renderApp(services, "/settings");

  await pressControl("Redraw my mark");
  await drawStroke(STROKE);
  await pressControl("Save");

  expect(await findHeading("Settings")).toBeOnTheScreen();
  expect((await getSignatureStrokes(database))[0]).toHaveLength(STROKE.length);
});

test("changes the mark that is already on a scrapbook page when it is redrawn", async () => {
  const { services, database } = await createTestDiary();
  await saveSignature(database, SAVED_STROKES);
  const scrapbookId = await createScrapbook(database, "Lisbon weekend");
  const [pageId] = await listPageIds(database, scrapbookId);
  await addSignatureToPage(database, pageId);
  const countMarks = (strokes) =>
    screen.UNSAFE_queryAllByProps({ d: fitSignature(strokes).path }).length;
  renderApp(services, `/scrapbooks/${scrapbookId}`);
  await layOutCanvas();
  await waitFor(() => expect(countMarks(SAVED_STROKES)).toBeGreaterThan(0));
  const markCount = countMarks(SAVED_STROKES);

  await act(async () => router.push("/redraw-signature"));
  await drawStroke(STROKE);
  await pressControl("Save");

  await waitFor(() => expect(countMarks(SAVED_STROKES)).toBe(0));
  await screen.findByRole("img", { name: "Your mark" });
  expect(countMarks(await getSignatureStrokes(database))).toBe(markCount);
});
