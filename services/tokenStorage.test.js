import * as SecureStore from "expo-secure-store";
import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn()
}));

test("keeps the token out of device backups", async () => {
  await tokenStorage.setToken("token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  });
});

test("reads and removes the entry that it wrote", async () => {
  await tokenStorage.setToken("token");
  const [key, , options] = SecureStore.setItemAsync.mock.lastCall;

  await tokenStorage.getToken();
  await tokenStorage.removeToken();

  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(key, options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(key, options);
});
