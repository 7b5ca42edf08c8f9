import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { buildServerSettings, selectLanAddress } from "./devSettings";

const LOOPBACK_INTERFACE = [{ family: "IPv4", internal: true, address: "127.0.0.1" }];

function buildInterface(address) {
  return [{ family: "IPv4", internal: false, address }];
}

describe("selectLanAddress", () => {
  test("prefers a home network to a container bridge and a VPN", () => {
    const address = selectLanAddress({
      lo: LOOPBACK_INTERFACE,
      docker0: buildInterface("172.17.0.1"),
      tun0: buildInterface("10.8.0.2"),
      wlan0: buildInterface("192.168.1.20")
    });

    expect(address).toBe("192.168.1.20");
  });

  test("suggests --localhost when only loopback exists", () => {
    expect(() => selectLanAddress({ lo: LOOPBACK_INTERFACE })).toThrow("--localhost");
  });
});

describe("buildServerSettings", () => {
  let options;

  beforeEach(() => {
    const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "stamplet-dev-"));
    options = { host: "192.168.1.20", apiPort: 8080, expoPort: 8081, dataDirectory };
  });

  afterEach(() => fs.rmSync(options.dataDirectory, { recursive: true }));

  test("allows the redirect URIs of Expo Go and of the browser", () => {
    expect(buildServerSettings(options).AUTH_REDIRECT_URIS.split(",")).toEqual(
      expect.arrayContaining([
        "exp://192.168.1.20:8081/--/sign-in",
        "http://localhost:8081/sign-in"
      ])
    );
  });

  test("reuses the JWT secret of the previous run", () => {
    const { JWT_SECRET } = buildServerSettings(options);

    expect(JWT_SECRET).toHaveLength(64);
    expect(buildServerSettings(options).JWT_SECRET).toBe(JWT_SECRET);
  });
});
