import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { appState } from "./appState";
import { createServerBilling } from "./billing";
import { network } from "./network";
import { photoStorage } from "./photoStorage";
import { createSignInFlow } from "./signInFlow";
import { tokenStorage } from "./tokenStorage";

export function createDeviceServices({ apiBaseUrl }) {
  return {
    apiConfig: { baseURL: apiBaseUrl },
    appState,
    clock: { now: () => Date.now() },
    createBilling: createServerBilling,
    createId: randomUUID,
    keyValueStorage: AsyncStorage,
    network,
    openSystemSettings: openSettings,
    photoStorage,
    signInFlow: createSignInFlow(apiBaseUrl),
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    tokenStorage
  };
}
