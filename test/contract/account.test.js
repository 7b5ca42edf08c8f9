import { randomUUID } from "node:crypto";
import { waitUntil } from "../helpers/waitUntil";
import { createServerClient } from "../server/serverClient";
import { BACKENDS, setUpBackend } from "./backends";
import { buildWireRecord } from "./wireFixtures";

describe.each(BACKENDS)("accounts on %s", (_, startServer) => {
  const backend = setUpBackend(startServer);
  let client;

  beforeEach(async () => {
    client = await backend.signIn();
  });

  /** Returns the socket, and an array that receives each message's type and the close code. */
  function openEvents(token) {
    const socket = backend.server.openSocket();
    const events = [];
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => events.push(JSON.parse(data).type);
    socket.onclose = ({ code }) => events.push(code);
    return { socket, events };
  }

  test("accepts an emailed code once", async () => {
    const { sendJson } = createServerClient(backend.server);
    const email = `${randomUUID()}@example.com`;
    await sendJson("POST", "/auth/request", { email });
    const code = await backend.server.getSentCode(email);

    const firstResponse = await sendJson("POST", "/auth/verify", { email, code });
    const secondResponse = await sendJson("POST", "/auth/verify", { email, code });

    expect(firstResponse.body).toEqual({
      token: expect.any(String),
      user: {
        id: expect.any(String),
        authSubject: email,
        createdAt: expect.any(String),
        locationPostmark: false,
        onboardingDone: false,
        syncEpoch: expect.any(String)
      }
    });
    expect(secondResponse).toMatchObject({
      status: 400,
      body: { error: { code: "invalid_code" } }
    });
  });

  test("changes only the account fields that are sent", async () => {
    await client.sendJson("PATCH", "/account", { onboardingDone: true });

    const { body } = await client.sendJson("GET", "/account");

    expect(body).toEqual({ ...client.user, onboardingDone: true });
  });

  test("returns the backup's settings in a new sync epoch after a restore", async () => {
    const restoreBackup = await backend.server.createBackup(client.user);
    await client.sendJson("PATCH", "/account", { onboardingDone: true });

    await restoreBackup();

    const { body } = await client.sendJson("GET", "/account");
    expect(body.onboardingDone).toBe(false);
    expect(body.syncEpoch).not.toBe(client.user.syncEpoch);
  });

  test("keeps both tokens of a refreshed session valid until it is revoked", async () => {
    const { token } = (await client.sendJson("POST", "/auth/refresh")).body;
    const refreshedClient = createServerClient(backend.server, token);
    expect((await refreshedClient.pullRecords()).status).toBe(200);

    expect((await client.sendJson("DELETE", "/auth/session")).status).toBe(204);

    expect((await refreshedClient.pullRecords()).status).toBe(401);
  });

  test("gives an address a new, empty account after deletion", async () => {
    await client.pushRecords([buildWireRecord("album")]);

    await client.sendJson("DELETE", "/account");

    const newClient = await backend.signIn(client.user.authSubject);
    expect((await client.pullRecords()).status).toBe(401);
    expect(newClient.user.id).not.toBe(client.user.id);
    expect(await newClient.listRecords()).toEqual([]);
  });

  test("lists both products", async () => {
    const { body } = await client.sendJson("GET", "/billing/products");

    expect(body.products).toEqual([
      { id: "yearly", period: "year", priceCents: 2999, currency: "USD", trialDays: 7 },
      { id: "weekly", period: "week", priceCents: 199, currency: "USD", trialDays: 0 }
    ]);
  });

  test("starts the trial on the first yearly purchase", async () => {
    await client.sendJson("POST", "/billing/purchases", { productId: "yearly" });

    const { body } = await client.sendJson("GET", "/billing/entitlement");

    expect(body).toMatchObject({ status: "trial", productId: "yearly" });
  });

  test("requires a payment for the weekly plan", async () => {
    const response = await client.sendJson("POST", "/billing/purchases", { productId: "weekly" });

    expect(response).toMatchObject({ status: 402, body: { error: { code: "payment_required" } } });
    expect((await client.sendJson("GET", "/billing/entitlement")).body.status).toBe("none");
  });

  test("notifies a connected device of a push", async () => {
    const { socket, events } = openEvents(client.token);
    await waitUntil(() => events.length === 1);

    await client.pushRecords([buildWireRecord("album")]);

    await waitUntil(() => events.length === 2);
    expect(events).toEqual(["ready", "changed"]);
    socket.close();
  });

  test("closes the socket of an unknown token", async () => {
    const { events } = openEvents("unknown");

    await waitUntil(() => events.length > 0);

    expect(events).toEqual([4401]);
  });

  test("closes the socket of a revoked session", async () => {
    const { events } = openEvents(client.token);
    await waitUntil(() => events.length === 1);

    await client.sendJson("DELETE", "/auth/session");

    await waitUntil(() => events.some(Number.isInteger));
    expect(events.at(-1)).toBe(4401);
  });
});
