import { fireEventAsync, screen } from "@testing-library/react-native";
import { createTestDiary } from "../helpers/diary";
import { listStoredStamps, openEditor, saveStamp } from "../helpers/editor";
import { pickDateTime } from "../helpers/pickDateTime";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";

async function launchEditor(userFields, locationOverrides) {
  const diary = await createTestDiary(userFields);
  Object.assign(diary.services.location, locationOverrides);
  renderApp(diary.services);
  await openEditor();
  return diary;
}

test("does not use the location until the user asks for it", async () => {
  const { services } = await launchEditor({ locationPostmark: false });

  await saveStamp();

  expect(services.location.requestPermission).not.toHaveBeenCalled();
  expect(services.location.getPosition).not.toHaveBeenCalled();
});

test("adds the current city when the user asks for it", async () => {
  await launchEditor({ locationPostmark: false });

  await pressControl("Add city");
  await pressControl(/^Use my location/);

  expect(await findButton("City: Lisbon")).toBeOnTheScreen();
});

test("suggests the current city once the setting is on", async () => {
  await launchEditor({ locationPostmark: true });
  await findButton("City: Lisbon");

  await saveStamp();

  expect(await findButton("Stamp, 14 March 2027, Lisbon")).toBeOnTheScreen();
});

test("explains a denied location permission", async () => {
  await launchEditor({ locationPostmark: false }, { requestPermission: async () => false });

  await pressControl("Add city");
  await pressControl(/^Use my location/);

  expect(await screen.findByText("Location access is off")).toBeOnTheScreen();
});

test("postmarks only the date when location is denied", async () => {
  const diary = await launchEditor(
    { locationPostmark: true },
    { hasPermission: async () => false }
  );

  await saveStamp();

  expect(await findButton("Stamp, 14 March 2027")).toBeOnTheScreen();
  expect(await listStoredStamps(diary)).toMatchObject([{ postmarkCity: null }]);
});

test("saves without waiting for a position", async () => {
  const getPosition = () => new Promise(() => {});
  const diary = await launchEditor({ locationPostmark: true }, { getPosition });

  await pressControl("Save stamp");

  expect(await listStoredStamps(diary)).toMatchObject([{ postmarkCity: null }]);
});

test("suggests no city for a past day", async () => {
  await launchEditor({ locationPostmark: true });
  await findButton("City: Lisbon");

  await pressControl(/^Day:/);
  await pickDateTime(new Date("2027-03-10T12:00:00"));

  expect(await findButton("Add city")).toBeOnTheScreen();
});

test("replaces the suggestion with a city from the search", async () => {
  const diary = await launchEditor({ locationPostmark: true });

  await pressControl("City: Lisbon");
  await fireEventAsync.changeText(await screen.findByLabelText("Search cities"), "sao paulo");
  await pressControl("São Paulo, Brazil");
  await findButton("City: São Paulo");
  await saveStamp();

  expect(await listStoredStamps(diary)).toMatchObject([{ postmarkCity: "São Paulo" }]);
});

test("removes the suggested city", async () => {
  const diary = await launchEditor({ locationPostmark: true });

  await pressControl("City: Lisbon");
  await pressControl(/^Remove Lisbon/);
  await findButton("Add city");
  await saveStamp();

  expect(await listStoredStamps(diary)).toMatchObject([{ postmarkCity: null }]);
});
