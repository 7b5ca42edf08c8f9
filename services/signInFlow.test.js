import { createHash } from "node:crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { createSignInFlow } from "./signInFlow";

// expo-auth-session runs unmodified; only the native modules below it are replaced.
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ createURL: (path) => `stamplet://${path}` }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding)
  };
});

const USER = { id: "user-id", authSubject: "sam@example.com" };
const signInFlow = createSignInFlow("https://api.stamplet.test");

function redirectFromPage(overriddenState) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = overriddenState ?? new URL(url).searchParams.get("state");
    return { type: "success", url: `${redirectUri}?code=authorization-code&state=${state}` };
  });
}

function respondToExchange(body) {
  globalThis.fetch = jest.fn(async () => ({ headers: new Map(), json: async () => body }));
}

beforeEach(() => {
  redirectFromPage();
  respondToExchange({ access_token: "token", token_type: "Bearer", user: USER });
});

test("resolves to the token and the user", async () => {
  expect(await signInFlow.authorize()).toEqual({ token: "token", user: USER });
});

test("exchanges the code with the verifier of its PKCE challenge", async () => {
  await signInFlow.authorize();

  const query = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
  const form = new URLSearchParams(fetch.mock.lastCall[1].body);
  const challenge = createHash("sha256").update(form.get("code_verifier")).digest("base64url");
  expect(query.get("code_challenge")).toBe(challenge);
  expect(form.get("code")).toBe("authorization-code");
  expect(form.get("redirect_uri")).toBe("stamplet://sign-in");
});

test("keeps the Android page open while the user reads the email", async () => {
  await signInFlow.authorize();

  expect(openAuthSessionAsync.mock.lastCall[2]).toMatchObject({ showInRecents: true });
});

test.each(["cancel", "dismiss"])("resolves to null for the browser result %s", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await signInFlow.authorize()).toBeNull();
});

test("rejects a redirect with a different state", async () => {
  redirectFromPage("other-state");

  await expect(signInFlow.authorize()).rejects.toMatchObject({ code: "state_mismatch" });
});

test("rejects when the server refuses the code", async () => {
  respondToExchange({ error: "invalid_grant" });

  await expect(signInFlow.authorize()).rejects.toMatchObject({ code: "invalid_grant" });
});
