import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  addPage,
  addStampsToPage,
  addTextToPage,
  listPageElements,
  listPageIds
} from "../../db/pages";
import { createScrapbook } from "../../db/scrapbooks";
import { saveSignature } from "../../db/signature";
import { deleteStamps, restoreStamps } from "../../db/stamps";
import { PAGE_CANVAS } from "../../utils/canvas/canvasGeometry";
import { chooseMenuAction } from "../helpers/actionMenu";
import {
  dragElement,
  getElementPoint,
  layOutCanvas,
  runAccessibilityAction,
  touchCanvas,
  rotateAndScaleElement
} from "../helpers/canvas";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";

let diary;
let scrapbookId;
let pageId;

const findElement = (name) => screen.findByRole("img", { name });

async function openScrapbook() {
  const app = renderApp(diary.services, `/scrapbooks/${scrapbookId}`);
  await layOutCanvas();
  return app;
}

beforeEach(async () => {
  diary = await createTestDiary();
  scrapbookId = await createScrapbook(diary.database, "Lisbon weekend");
  [pageId] = await listPageIds(diary.database, scrapbookId);
});

test("creates a scrapbook with one empty page", async () => {
  renderApp(diary.services, "/scrapbooks");

  await pressControl("New scrapbook");
  fireEvent.changeText(await screen.findByLabelText("Scrapbook title"), "Porto");
  await pressControl("Create scrapbook");
  await layOutCanvas();

  expect(await screen.findByText("A fresh page")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Page 1 of 1, open" })).toBeOnTheScreen();
});

test("renames a scrapbook", async () => {
  renderApp(diary.services, "/scrapbooks");

  await pressControl("Options for Lisbon weekend");
  await chooseMenuAction("Rename scrapbook");
  fireEvent.changeText(await screen.findByLabelText("Scrapbook title"), "Porto");
  await pressControl("Save");

  expect(await findButton("Porto, 1 page")).toBeOnTheScreen();
});

test("deletes a scrapbook after a confirmation", async () => {
  renderApp(diary.services, "/scrapbooks");

  await pressControl("Options for Lisbon weekend");
  await chooseMenuAction("Delete scrapbook");
  await screen.findByText("Delete “Lisbon weekend”?");
  await pressControl("Delete scrapbook");

  expect(await screen.findByText("No scrapbooks yet")).toBeOnTheScreen();
});

test("does not show a stamp that was deleted and restored", async () => {
  const stampIds = [await addTestStamp(diary)];
  await addStampsToPage(diary.database, pageId, stampIds);
  await deleteStamps(diary.database, stampIds);
  await restoreStamps(diary.database, stampIds);

  await openScrapbook();

  expect(await screen.findByText("A fresh page")).toBeOnTheScreen();
});

test("adds a stamp, a caption and the signature, and moves each", async () => {
  await addTestStamp(diary, { caption: "Rainy walk" });
  await saveSignature(diary.database, [
    [
      { x: 0.2, y: 0.5, t: 0 },
      { x: 0.8, y: 0.4, t: 1 }
    ]
  ]);
  await openScrapbook();

  await pressControl("Stamp");
  await pressControl(/^Rainy walk/, "checkbox");
  await pressControl("Add 1 stamp");
  await findElement(/^Rainy walk/);
  await pressControl("Caption");
  fireEvent.changeText(await screen.findByPlaceholderText("Low tide, no plans."), "Low tide");
  await pressControl("Add caption");
  await findElement("Caption: Low tide");
  await pressControl("My mark");
  await findElement("Your mark");
  const elements = await listPageElements(diary.database, pageId);
  for (const [index, element] of elements.entries()) {
    await dragElement(element, { x: 0.9, y: 0.1 + 0.4 * index }, PAGE_CANVAS);
    await screen.findByHintText(new RegExp(`^90% across, ${10 + 40 * index}% down`));
  }

  expect(await listPageElements(diary.database, pageId)).toMatchObject([
    { kind: "stamp", y: expect.closeTo(0.1) },
    { kind: "text", y: expect.closeTo(0.5) },
    { kind: "signature", y: expect.closeTo(0.9) }
  ]);
});

test("opens the Paywall instead of adding a page without an entitlement", async () => {
  diary.services.billing.configure({ status: "expired" });
  const app = await openScrapbook();

  await pressControl("Add page");

  await waitFor(() => expect(app.getPathname()).toBe("/paywall"));
  expect(await listPageIds(diary.database, scrapbookId)).toEqual([pageId]);
});

describe("a scrapbook of four empty pages", () => {
  async function choosePageAction(label) {
    await pressControl("Scrapbook options");
    await chooseMenuAction(label);
  }

  beforeEach(async () => {
    for (let pageCount = 1; pageCount < 4; pageCount += 1) {
      await addPage(diary.database, scrapbookId, diary.database.createId());
    }
  });

  test("opens the last page after an added page is deleted", async () => {
    await openScrapbook();
    await pressControl("Add page");
    await findButton("Page 5 of 5, open");

    await choosePageAction("Delete page");

    expect(await findButton("Page 4 of 4, open")).toBeOnTheScreen();
  });

  test("keeps the successor of a deleted page open when it moves", async () => {
    await openScrapbook();
    await choosePageAction("Delete page");
    await findButton("Page 1 of 3, open");

    await choosePageAction("Move page later");

    expect(await findButton("Page 2 of 3, open")).toBeOnTheScreen();
  });
});

describe("a page with a caption", () => {
  let caption;

  beforeEach(async () => {
    await addTextToPage(diary.database, pageId, "Low tide");
    [caption] = await listPageElements(diary.database, pageId);
  });

  async function openCaptionPage() {
    await openScrapbook();
    await findElement("Caption: Low tide");
  }

  test("stops scaling at three times the size", async () => {
    await openCaptionPage();

    await rotateAndScaleElement(caption, { rotationDeg: 0, scale: 5 }, PAGE_CANVAS);

    expect(await screen.findByHintText(/size 300%$/)).toBeOnTheScreen();
  });

  test("edits the selected caption", async () => {
    await openCaptionPage();

    await touchCanvas([getElementPoint(caption, PAGE_CANVAS)]);
    await pressControl("Edit caption");
    fireEvent.changeText(await screen.findByDisplayValue("Low tide"), "High tide");
    await pressControl("Save");

    expect(await findElement("Caption: High tide")).toBeOnTheScreen();
  });

  test("removes the selected caption", async () => {
    await openCaptionPage();

    await touchCanvas([getElementPoint(caption, PAGE_CANVAS)]);
    await pressControl("Remove");

    expect(await screen.findByText("A fresh page")).toBeOnTheScreen();
  });

  test("opens an added page", async () => {
    await openCaptionPage();

    await pressControl("Add page");

    expect(await findButton("Page 2 of 2, open")).toBeOnTheScreen();
    expect(await screen.findByText("A fresh page")).toBeOnTheScreen();
  });

  test("reorders pages with a screen reader action", async () => {
    await addPage(diary.database, scrapbookId, diary.database.createId());
    await openCaptionPage();

    await runAccessibilityAction("button", "Page 1 of 2, open", "moveLater");

    expect(await findButton("Page 2 of 2, open")).toBeOnTheScreen();
  });

  test("moves the open page from the menu", async () => {
    await addPage(diary.database, scrapbookId, diary.database.createId());
    await openCaptionPage();

    await pressControl("Scrapbook options");
    await chooseMenuAction("Move page later");

    expect(await findButton("Page 2 of 2, open")).toBeOnTheScreen();
  });

  test("undo restores and opens a deleted page", async () => {
    await addPage(diary.database, scrapbookId, diary.database.createId());
    await openCaptionPage();
    await pressControl("Scrapbook options");
    await chooseMenuAction("Delete page");
    await screen.findByText("Delete page 1?");
    await pressControl("Delete page");
    await screen.findByText("A fresh page");

    await pressControl("Undo");

    expect(await findElement("Caption: Low tide")).toBeOnTheScreen();
  });
});
