import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { Image } from "expo-image";
import { buildPhotoPaths } from "../../utils/photoPaths";
import { addTestDevice, addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";
import { listStoredVariants, syncTestDiary } from "../helpers/sync";
import { BOTH_VARIANTS } from "../helpers/syncPair";

let phone;
let tablet;
let stampId;
let paths;

beforeEach(async () => {
  phone = await createTestDiary();
  tablet = await addTestDevice(phone);
  stampId = await addTestStamp(phone, { caption: "Rainy walk", dayDate: "2027-01-12" });
  paths = buildPhotoPaths(phone.user.id, stampId);
});

/** Photos are decorative, so they have no role to query. */
function findImage(path) {
  return waitFor(() => {
    const images = screen.UNSAFE_getAllByType(Image);
    const image = images.find(({ props }) => props.source.uri?.endsWith(path));
    expect(image).toBeDefined();
    return image;
  });
}

async function openStamp() {
  await pressControl(/^Rainy walk,/);
  await findButton(/^Back of Rainy walk/);
}

test("downloads the full photo on a metered network once its stamp is opened", async () => {
  await syncTestDiary(phone);
  tablet.services.network.setState({ isOnline: true, isMetered: true });
  renderApp(tablet.services, "/collection");
  await findImage(paths.thumbnailLocalUri);
  expect(listStoredVariants(tablet, stampId)).toEqual(["thumbnails"]);

  await openStamp();

  const { props } = await findImage(paths.photoLocalUri);
  expect(props.placeholder.uri).toContain(paths.thumbnailLocalUri);
});

test("downloads a synced photo again when its file fails to load", async () => {
  await syncTestDiary(phone);
  phone.services.photoStorage.files.clear();
  renderApp(phone.services, "/collection");

  await fireEventAsync(await findImage(paths.thumbnailLocalUri), "error");

  await waitFor(() => expect(listStoredVariants(phone, stampId)).toEqual(BOTH_VARIANTS));
});

test.each([
  ["marks a photo that no device has as unavailable", millisecondsInDay, 1],
  ["does not mark the photo of a new stamp, which may still be uploading", 0, 0]
])("%s", async (_, stampAgeMs, expectedLabelCount) => {
  phone.services.photoStorage.files.clear();
  await syncTestDiary(phone);
  tablet.services.clock.advanceTime(stampAgeMs);
  renderApp(tablet.services, "/collection");

  await openStamp();

  const labels = screen.queryAllByText("Photo unavailable", { includeHiddenElements: true });
  expect(labels).toHaveLength(expectedLabelCount);
});
