import * as ImagePicker from "expo-image-picker";
import { photoPicker } from "./photoPicker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn()
}));

const PHOTO = { uri: "file:///cache/ImagePicker/a.heic", mimeType: "image/heic" };
const PICKED_RESULT = { canceled: false, assets: [{ ...PHOTO, width: 4032, height: 3024 }] };

test.each([
  ["camera", ImagePicker.launchCameraAsync],
  ["library", ImagePicker.launchImageLibraryAsync]
])("picks an unedited image from the %s", async (source, launchPicker) => {
  launchPicker.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker.pickPhoto(source)).toEqual(PHOTO);
  expect(launchPicker).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], quality: 1 })
  );
});

test("resolves to null on cancel", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto("library")).toBeNull();
});

test("reports a denied camera permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.requestCameraPermission()).toBe(false);
});

test.each([
  ["a picked photo", PICKED_RESULT, PHOTO],
  ["no result", null, null],
  ["an error result", { code: "ERR_FAILED", message: "Failed" }, null]
])("reads %s as the pending photo", async (_description, result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingPhoto()).toEqual(expected);
});
