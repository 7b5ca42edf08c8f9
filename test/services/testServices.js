import { randomUUID } from "node:crypto";
import { createFakeBilling } from "../../dev/fakeBilling";
import { createMemoryServer } from "../server/memoryServer";
import { createTransportServices } from "../server/transportServices";
import { createTestClock, createTestState } from "./deviceState";
import { createMemorySqlite } from "./memorySqlite";
import {
  createMemoryKeyValueStorage,
  createMemoryPhotoStorage,
  createMemoryTokenStorage
} from "./memoryStorage";
import { createTestBiometrics } from "./testBiometrics";
import TestDateTimePicker from "./TestDateTimePicker";
import { createTestFileServices } from "./testFileServices";
import { createTestLocation } from "./testLocation";
import { createTestNotifications } from "./testNotifications";
import { createTestImageManipulator, createTestPhotoPicker } from "./testPhotos";

/**
 * Returns the services of one phone, whose clock reads 10:00 on Sunday 14 March 2027. Pass another
 * phone's `services.server` as `sharedServer` to connect both to it.
 */
export async function createTestServices(sharedServer) {
  const clock = createTestClock("2027-03-14T10:00:00");
  const billing = createFakeBilling(clock, { status: "active" });
  const photoStorage = createMemoryPhotoStorage();
  const server = sharedServer ?? createMemoryServer(clock);
  return {
    ...createTransportServices(server, photoStorage),
    ...createTestFileServices(photoStorage),
    appState: createTestState("active"),
    appSwitcher: { setPreviewHidden: jest.fn() },
    billing,
    biometrics: createTestBiometrics(),
    clock,
    createBilling: () => billing,
    createId: randomUUID,
    DateTimePicker: TestDateTimePicker,
    imageManipulator: createTestImageManipulator(photoStorage),
    keyValueStorage: createMemoryKeyValueStorage(),
    location: createTestLocation(),
    network: createTestState({ isOnline: true, isMetered: false }),
    notifications: createTestNotifications(),
    openSystemSettings: jest.fn(),
    photoPicker: createTestPhotoPicker(photoStorage),
    photoStorage,
    server,
    signInFlow: { authorize: jest.fn(async () => server.signIn("sam@example.com")) },
    sqlite: await createMemorySqlite(),
    tokenStorage: createMemoryTokenStorage()
  };
}
