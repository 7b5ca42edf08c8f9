import NetInfo from "@react-native-community/netinfo";
import { network } from "./network";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), fetch: jest.fn() }));

test.each([
  [
    { isConnected: false, details: null },
    { isOnline: false, isMetered: false }
  ],
  [
    { isConnected: null, details: null },
    { isOnline: true, isMetered: false }
  ],
  [
    { isConnected: true, details: { isConnectionExpensive: true } },
    { isOnline: true, isMetered: true }
  ]
])("converts the system state %j", async (systemState, expectedState) => {
  NetInfo.fetch.mockResolvedValue(systemState);

  expect(await network.getState()).toEqual(expectedState);
});

test("turns off the reachability check against a third-party host", () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;

  expect(reachabilityShouldRun()).toBe(false);
});
