import * as Location from "expo-location";
import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn()
}));

const LISBON = { latitude: 38.71, longitude: -9.13 };

beforeEach(() => jest.resetAllMocks());

test("checks the permission without a prompt", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("accepts a permission for approximate location", async () => {
  const response = { granted: true, android: { accuracy: "coarse" } };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.requestPermission()).toBe(true);
});

test("prefers a recent known position to a new fix", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { ...LISBON, altitude: 12 } });

  expect(await location.getPosition()).toEqual(LISBON);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("requests an approximate fix without Android's settings dialog", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: LISBON });

  expect(await location.getPosition()).toEqual(LISBON);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false
  });
});
