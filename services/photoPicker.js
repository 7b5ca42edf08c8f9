import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync
} from "expo-image-picker";

// With these options both platforms copy the original file instead of re-encoding it.
const PICKER_OPTIONS = {
  mediaTypes: ["images"],
  quality: 1,
  preferredAssetRepresentationMode: "current"
};

function readPickedPhoto(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType ?? "" } : null;
}

/** A photo is { uri, mimeType }, where `uri` is a temporary file that the caller must delete. */
export const photoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  /** `source` is "camera" or "library", which needs no permission. Resolves to null on cancel. */
  async pickPhoto(source) {
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    return readPickedPhoto(await launchPicker(PICKER_OPTIONS));
  },
  /** Resolves to the photo that was picked while Android had ended the process, or to null. */
  getPendingPhoto: async () => readPickedPhoto(await getPendingResultAsync())
};
