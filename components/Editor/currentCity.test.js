import { createTestLocation } from "../../test/services/testLocation";
import { findCurrentCity } from "./currentCity";

afterEach(() => jest.useRealTimers());

test("does not read the position without permission", async () => {
  const location = createTestLocation();
  location.hasPermission.mockResolvedValue(false);

  expect(await findCurrentCity(location)).toBeNull();
  expect(location.getPosition).not.toHaveBeenCalled();
});

test("resolves to null when location services fail", async () => {
  const location = createTestLocation();
  location.getPosition.mockRejectedValue(new Error("Current location is unavailable"));

  expect(await findCurrentCity(location)).toBeNull();
});

test("resolves to null without a fix in 3 seconds", async () => {
  jest.useFakeTimers();
  const location = createTestLocation();
  location.getPosition.mockReturnValue(new Promise(() => {}));

  const city = findCurrentCity(location);
  await jest.advanceTimersByTimeAsync(3000);

  expect(await city).toBeNull();
});
