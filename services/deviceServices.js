import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import { randomUUID } from "expo-crypto";
import { ImageManipulator } from "expo-image-manipulator";
import { openSettings } from "expo-linking";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { appState } from "./appState";
import { appSwitcher } from "./appSwitcher";
import { archivePicker } from "./archivePicker";
import { createServerBilling } from "./billing";
import { biometrics } from "./biometrics";
import { readFontBase64 } from "./fontFiles";
import { runWhileAwake } from "./keepAwake";
import { location } from "./location";
import { network } from "./network";
import { notifications } from "./notifications";
import { photoPicker } from "./photoPicker";
import { photoStorage } from "./photoStorage";
import { createPhotoTransfer } from "./photoTransfer";
import { renderer } from "./renderer";
import { sharing } from "./sharing";
import { createSignInFlow } from "./signInFlow";
import { tokenStorage } from "./tokenStorage";

export function createDeviceServices({ apiBaseUrl }) {
  return {
    apiConfig: { baseURL: apiBaseUrl },
    appState,
    appSwitcher,
    archivePicker,
    biometrics,
    clock: { now: () => Date.now() },
    createBilling: createServerBilling,
    createId: randomUUID,
    DateTimePicker,
    imageManipulator: ImageManipulator,
    keyValueStorage: AsyncStorage,
    location,
    network,
    notifications,
    openSocket: (url) => new WebSocket(url),
    openSystemSettings: openSettings,
    photoPicker,
    photoStorage,
    photoTransfer: createPhotoTransfer(),
    readFontBase64,
    renderer,
    runWhileAwake,
    sharing,
    signInFlow: createSignInFlow(apiBaseUrl),
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    tokenStorage
  };
}
