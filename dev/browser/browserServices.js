import { appSwitcher, biometrics } from "./appLock";
import { archivePicker } from "./archivePicker";
import BrowserDateTimePicker from "./BrowserDateTimePicker";
import { preserveCoveredScreenLayout } from "./coveredScreens";
import { growMultilineFields } from "./multilineFields";
import { network } from "./network";
import { notifications } from "./notifications";
import { openSystemSettings } from "./openSystemSettings";
import { photoStorage, startFileWorker } from "./photoStorage";
import { photoTransfer } from "./photoTransfer";
import { loadOffscreenImages, readFontBase64, renderer } from "./renderer";
import { sharing } from "./sharing";
import { tokenStorage } from "./tokenStorage";

/** Returns stand-ins for the device services that have no web implementation. */
export async function createBrowserServices() {
  preserveCoveredScreenLayout();
  growMultilineFields();
  await startFileWorker();
  loadOffscreenImages();
  return {
    appSwitcher,
    archivePicker,
    biometrics,
    DateTimePicker: BrowserDateTimePicker,
    network,
    notifications,
    openSystemSettings,
    photoStorage,
    photoTransfer,
    readFontBase64,
    renderer,
    runWhileAwake: (task) => task(),
    sharing,
    tokenStorage
  };
}
