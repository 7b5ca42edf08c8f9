import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { appState } from "./appState";
import { appSwitcher } from "./appSwitcher";
import { createServerBilling } from "./billing";
import { biometrics } from "./biometrics";
import { network } from "./network";
import { notifications } from "./notifications";
import { photoStorage } from "./photoStorage";
import { createSignInFlow } from "./signInFlow";
import { tokenStorage } from "./tokenStorage";

export function createDeviceServices({ apiBaseUrl }) {
  return {
    apiConfig: { baseURL: apiBaseUrl },
    appState,
    appSwitcher,
    biometrics,
    clock: { now: () => Date.now() },
    createBilling: createServerBilling,
    createId: randomUUID,
    keyValueStorage: AsyncStorage,
    network,
    notifications,
    openSystemSettings: openSettings,
    photoStorage,
    signInFlow: createSignInFlow(apiBaseUrl),
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    tokenStorage
  };
}
