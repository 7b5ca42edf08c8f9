import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { updateElement } from "../../db/canvasElements";
import { addStampsToWall, createWall, listWallItems } from "../../db/walls";
import { WALL_CANVAS } from "../../utils/canvas/canvasGeometry";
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
import { findButton, pressControl, relaunchApp, renderApp } from "../helpers/renderApp";

const START_POSE = { x: 0.3, y: 0.3, rotationDeg: 0 };
const START_HINT = "30% across, 30% down, turned 0 degrees";

let diary;
let wallId;
let stampId;

const listItems = () => listWallItems(diary.database, wallId);
const findStamp = () => screen.findByRole("img", { name: /^Rainy walk/ });

async function openWall() {
  const app = renderApp(diary.services, `/walls/${wallId}`);
  await layOutCanvas();
  return app;
}

async function placeStamp() {
  await addStampsToWall(diary.database, wallId, [stampId]);
  const [item] = await listItems();
  await updateElement(diary.database, "wallItem", item.id, START_POSE);
}

beforeEach(async () => {
  diary = await createTestDiary();
  stampId = await addTestStamp(diary, { caption: "Rainy walk" });
  wallId = await createWall(diary.database, "Spring");
});

describe("the wall list", () => {
  test("creates a wall and opens it", async () => {
    renderApp(diary.services, "/walls");

    await pressControl("New wall");
    fireEvent.changeText(await screen.findByLabelText("Wall name"), " After dark ");
    await pressControl("Create wall");
    await layOutCanvas();

    expect(screen.getByRole("heading", { name: "After dark" })).toBeOnTheScreen();
    expect(screen.getByText("A bare wall")).toBeOnTheScreen();
  });

  test("renames a wall", async () => {
    renderApp(diary.services, "/walls");

    await pressControl("Options for Spring");
    await chooseMenuAction("Rename wall");
    fireEvent.changeText(await screen.findByLabelText("Wall name"), "Summer");
    await pressControl("Save");

    expect(await findButton("Summer, 0 stamps")).toBeOnTheScreen();
  });

  test("deletes a wall after a confirmation", async () => {
    renderApp(diary.services, "/walls");

    await pressControl("Options for Spring");
    await chooseMenuAction("Delete wall");
    await screen.findByText("Delete “Spring”?");
    await pressControl("Delete wall");

    expect(await screen.findByText("No walls yet")).toBeOnTheScreen();
  });
});

test("keeps an added stamp's position and rotation after a relaunch", async () => {
  await openWall();
  await pressControl("Add stamp");
  await pressControl(/^Rainy walk/, "checkbox");
  await pressControl("Add 1 stamp");
  await findStamp();
  const [item] = await listItems();

  await dragElement(item, START_POSE, WALL_CANVAS);
  await screen.findByHintText(/^30% across, 30% down/);
  await rotateAndScaleElement(START_POSE, { rotationDeg: 20 }, WALL_CANVAS);
  const expectedHint = `30% across, 30% down, turned ${Math.round(item.rotationDeg + 20)} degrees`;
  await screen.findByHintText(expectedHint);
  relaunchApp(diary.services, `/walls/${wallId}`);
  await layOutCanvas();

  expect(await findStamp()).toHaveProp("accessibilityHint", expectedHint);
});

test("puts a stamp on a wall from its back", async () => {
  const app = renderApp(diary.services, "/collection");

  await pressControl(/^Rainy walk/);
  await pressControl("Put on a wall");
  await pressControl("Spring, 0 stamps");
  await layOutCanvas();

  expect(await findStamp()).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/walls/${wallId}`);
});

test("explains a link to a wall that does not exist", async () => {
  renderApp(diary.services, "/walls/unknown");

  expect(await screen.findByText("This wall is gone")).toBeOnTheScreen();
});

describe("a wall with a stamp", () => {
  beforeEach(placeStamp);

  test("removes the tapped stamp with its handle", async () => {
    await openWall();

    await touchCanvas([getElementPoint(START_POSE, WALL_CANVAS)]);
    await pressControl("Remove");

    expect(await screen.findByText("A bare wall")).toBeOnTheScreen();
  });

  test("brings the selected stamp to the front", async () => {
    await addStampsToWall(diary.database, wallId, [await addTestStamp(diary)]);
    await openWall();

    await touchCanvas([getElementPoint(START_POSE, WALL_CANVAS)]);
    await pressControl("To front");

    await screen.findByRole("button", { name: "To front", disabled: true });
    expect((await listItems()).at(-1).stampId).toBe(stampId);
  });

  test("undoes every change in reverse order", async () => {
    await openWall();
    await dragElement(START_POSE, { x: 0.6, y: 0.7 }, WALL_CANVAS);
    await screen.findByHintText(/^60% across, 70% down/);
    await pressControl("Scatter");
    await waitFor(() => expect(screen.queryByHintText(/^60% across, 70% down/)).toBeNull());

    await pressControl("Undo");
    await screen.findByHintText(/^60% across, 70% down/);
    await pressControl("Undo");

    expect(await screen.findByHintText(START_HINT)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  test("rotates a stamp with a screen reader action", async () => {
    await openWall();

    await runAccessibilityAction("img", /^Rainy walk/, "rotateRight");

    expect(await screen.findByHintText(/turned 5 degrees/)).toBeOnTheScreen();
  });

  test("opens the Paywall instead of moving a stamp without an entitlement", async () => {
    diary.services.billing.configure({ status: "expired" });
    const app = await openWall();

    await dragElement(START_POSE, { x: 0.6, y: 0.7 }, WALL_CANVAS);

    await waitFor(() => expect(app.getPathname()).toBe("/paywall"));
    expect(await listItems()).toMatchObject([START_POSE]);
  });

  test("removes a deleted stamp from the Collection, the Calendar and the wall", async () => {
    renderApp(diary.services, "/collection");
    await pressControl(/^Rainy walk/);
    await pressControl("Delete");
    await screen.findByText(/Spring/);

    await pressControl("Delete stamp");

    await screen.findByText("No stamps yet");
    await pressControl("Calendar", "tab");
    await findButton(/^Today, Sunday 14 March 2027, no stamp/);
    expect(screen.queryByRole("button", { name: /Rainy walk|1 stamp/ })).toBeNull();
    await pressControl("Walls", "tab");
    await pressControl("Spring, 0 stamps");
    await layOutCanvas();
    expect(screen.getByText("A bare wall")).toBeOnTheScreen();
  });
});
