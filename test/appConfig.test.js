import { execFileSync } from "node:child_process";

function resolveConfig(apiUrl) {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", STAMPLET_API_URL: apiUrl },
    stdio: "pipe"
  });
  return JSON.parse(output);
}

let config;

beforeAll(() => {
  config = resolveConfig("https://api.example.com/");
});

function listAndroidPermissions(isRemoved) {
  return config._internal.modResults.android.manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isRemoved)
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""))
    .sort();
}

test("passes the API address to the app without a trailing slash", () => {
  expect(config.extra.apiBaseUrl).toBe("https://api.example.com");
});

test("refuses an API address that is not HTTPS", () => {
  expect(() => resolveConfig("http://api.example.com")).toThrow("STAMPLET_API_URL must be");
});

test("adds only network, haptics, approximate location and biometrics to the Android manifest", () => {
  expect(listAndroidPermissions(false)).toEqual([
    "ACCESS_COARSE_LOCATION",
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE"
  ]);
});

test("removes the Android permissions that libraries would add", () => {
  expect(listAndroidPermissions(true)).toEqual(
    expect.arrayContaining([
      "ACCESS_FINE_LOCATION",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE"
    ])
  );
});

test("declares no microphone, motion or background location use on iOS", () => {
  const keys = Object.keys(config.ios.infoPlist);

  expect(
    keys.filter((key) => /Microphone|Motion|LocationAlways|BackgroundModes/.test(key))
  ).toEqual([]);
});

test("explains each iOS permission in the app's own words", () => {
  expect(config.ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringMatching(/^Stamplet /),
    NSFaceIDUsageDescription: expect.stringMatching(/^Stamplet /),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Stamplet /)
  });
});

test("has no push entitlement", () => {
  expect(config._internal.modResults.ios.entitlements).not.toHaveProperty("aps-environment");
});
