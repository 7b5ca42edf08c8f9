import { Platform } from "react-native";
import { createSessionStore } from "../api/sessionStore";
import { openDatabase } from "../db/database";
import { advanceCheckpoint } from "../db/syncCheckpoint";
import { createDeviceServices } from "../services/deviceServices";
import { createBrowserServices } from "./browser/browserServices";
import { createFakeBilling } from "./fakeBilling";
import { loadSeedDiary } from "./seed/loadSeedDiary";

const SETTINGS_KEY = "dev.settings";
const DEFAULT_SETTINGS = {
  billing: {},
  clockOffsetMs: 0,
  pendingSeedStampCount: 0,
  usesServerBilling: false
};

async function applyInitialState(services, { credentials, seed, hasSynced }) {
  if (credentials) {
    const signInFlow = { authorize: async () => credentials };
    await createSessionStore({ ...services, signInFlow }).signIn();
  }
  if (seed) {
    await loadSeedDiary(services, credentials.user.id, seed);
  }
  if (hasSynced) {
    const database = await openDatabase(services, credentials.user.id);
    await database.write((transaction) => advanceCheckpoint(transaction, { isLastPage: true }));
    await database.close();
  }
}

/** Runs before the app opens its database, so that only one connection writes. */
async function seedSignedInDiary(services, stampCount) {
  const sessionStore = createSessionStore(services);
  await sessionStore.restoreSession();
  const { user } = sessionStore.getState();
  if (user) {
    await loadSeedDiary(services, user.id, { stampCount });
  } else {
    console.warn("The seed diary was not loaded because no account is signed in.");
  }
}

/**
 * Returns { services, fakeBilling, getSettings, updateSettings }. Settings persist across launches.
 * `initialState` is { settings, credentials, seed, hasSynced } and applies to the first launch only.
 */
export async function createDevEnvironment({
  // Not from the app config, which Metro inlines on the web and then serves stale from its cache.
  apiBaseUrl = process.env.EXPO_PUBLIC_API_URL,
  initialState = {}
}) {
  const deviceServices = createDeviceServices({ apiBaseUrl });
  const { keyValueStorage } = deviceServices;
  const storedSettings = JSON.parse(await keyValueStorage.getItem(SETTINGS_KEY));
  let settings = { ...DEFAULT_SETTINGS, ...(storedSettings ?? initialState.settings) };

  function updateSettings(changes) {
    settings = { ...settings, ...changes };
    return keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }

  const clock = { now: () => Date.now() + settings.clockOffsetMs };
  const fakeBilling = createFakeBilling(clock, settings.billing, (billing) =>
    updateSettings({ billing })
  );
  const services = {
    ...deviceServices,
    ...(Platform.OS === "web" && (await createBrowserServices())),
    clock,
    createBilling: (apiClient) =>
      settings.usesServerBilling ? deviceServices.createBilling(apiClient) : fakeBilling
  };

  if (!storedSettings) {
    await applyInitialState(services, initialState);
  } else if (settings.pendingSeedStampCount > 0) {
    await seedSignedInDiary(services, settings.pendingSeedStampCount);
  }
  await updateSettings({ pendingSeedStampCount: 0 });

  const environment = { services, fakeBilling, getSettings: () => settings, updateSettings };
  // Lets end-to-end tests and the debugger's console change settings while the app runs.
  globalThis.devEnvironment = environment;
  return environment;
}
