// Asserts each refusal and a bound on memory. Times are printed and never asserted.
import fs from "node:fs";
import { buildWireRecord } from "../contract/wireFixtures";
import { createTestJpeg } from "../server/testJpeg";
import { setUpDeployment } from "./support/deployment";
import { encodeChunk, encodeRequestHead, floodConnection } from "./support/floodConnection";
import { runQuery } from "./support/postgresCluster";
import { createTestAccount } from "./support/testAccount";

const MEBIBYTE = 1024 * 1024;
const CONCURRENT_REQUEST_COUNT = 4;
const MAX_MEMORY_GROWTH_MIB = 64;
const FILLER = "a".repeat(64 * 1024);
const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

const deployment = setUpDeployment();
const reportLines = [];
let account;
let stamp;

beforeEach(async () => {
  account = await createTestAccount(deployment);
  stamp = buildWireRecord("stamp");
  await account.client.pushRecords([stamp]);
});

afterAll(() => {
  const heading = `Slowest of ${CONCURRENT_REQUEST_COUNT} requests, and growth of peak resident memory`;
  process.stdout.write(`\n${heading}\n${reportLines.join("\n")}\n\n`);
});

function readPeakMemoryMib() {
  const status = fs.readFileSync(`/proc/${deployment.server.getPid()}/status`, "utf8");
  return Number(status.match(/VmHWM:\s+(\d+) kB/)[1]) / 1024;
}

/** `sendRequest` resolves to { outcome, refusalMs }. */
async function expectBoundedRefusal(name, expectedOutcome, sendRequest) {
  const initialMib = readPeakMemoryMib();
  const results = await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, sendRequest));
  const growthMib = readPeakMemoryMib() - initialMib;
  const slowestMs = Math.max(...results.map(({ refusalMs }) => refusalMs));
  reportLines.push(
    `${slowestMs.toFixed(0).padStart(6)} ms ${growthMib.toFixed(1).padStart(6)} MiB  ${name}`
  );

  expect(growthMib).toBeLessThan(MAX_MEMORY_GROWTH_MIB);
  expect(results.map(({ outcome }) => outcome)).toEqual(results.map(() => expectedOutcome));
  expect((await account.client.pullRecords({})).status).toBe(200);
}

async function createJpegDeclaringSize(side) {
  const jpeg = Buffer.from(await createTestJpeg());
  const heightOffset = jpeg.indexOf(START_OF_FRAME_MARKER) + 5;
  jpeg.writeUInt16BE(side, heightOffset);
  jpeg.writeUInt16BE(side, heightOffset + 2);
  return jpeg;
}

const pushRecords = (records) => account.client.pushRecords(records);
const uploadPhoto = (bytes) => account.client.uploadPhoto(stamp.id, bytes);
const pushCaption = (caption) => pushRecords([buildWireRecord("stamp", { caption })]);

function pushSignature(pointCount) {
  const strokes = [Array(pointCount).fill({ x: 0, y: 0, t: 0 })];
  return pushRecords([{ ...buildWireRecord("signature", { strokes }), id: account.user.id }]);
}

async function fillQuota(column, count) {
  await runQuery(deployment.server.databaseUrl, `UPDATE users SET ${column} = $1`, [count]);
}

test.each([
  ["501 records", "400 invalid_request", () => pushRecords(Array(501).fill(stamp))],
  ["a million records", "400 invalid_request", () => pushRecords(Array(1e6).fill(0))],
  ["a pull of 1,001", "400 invalid_request", () => account.client.pullRecords({ limit: 1001 })],
  ["a caption of 2 MB", "200 invalid_record", () => pushCaption("a".repeat(2e6))],
  ["one 8 KB grapheme", "200 invalid_record", () => pushCaption(`a${"\u0301".repeat(4096)}`)],
  ["a signature of 10,001 points", "200 invalid_record", () => pushSignature(10_001)],
  ["a signature of 100,000 points", "200 invalid_record", () => pushSignature(100_000)],
  [
    "8 MiB that are not a JPEG",
    "415 unsupported_media_type",
    () => uploadPhoto(Buffer.alloc(8 * MEBIBYTE))
  ],
  [
    "a photo of 8 MiB and 1 byte",
    "413 payload_too_large",
    () => uploadPhoto(Buffer.alloc(8 * MEBIBYTE + 1))
  ],
  ...[1601, 16_000, 65_535].map((side) => [
    `a photo of ${side} pixels a side`,
    "422 image_too_large",
    async () => uploadPhoto(await createJpegDeclaringSize(side))
  ]),
  [
    "record 500,001",
    "200 quota_exceeded",
    () => fillQuota("record_count", 500_000).then(() => pushCaption(""))
  ],
  [
    "photo 50,001",
    "403 quota_exceeded",
    () => fillQuota("photo_count", 50_000).then(createTestJpeg).then(uploadPhoto)
  ]
])("refuses %s", async (name, expectedOutcome, sendRequest) => {
  await expectBoundedRefusal(name, expectedOutcome, async () => {
    const startTime = performance.now();
    const { status, body } = await sendRequest();
    const error = body.error ?? body.rejected?.[0];
    return { outcome: `${status} ${error?.code}`, refusalMs: performance.now() - startTime };
  });
});

describe("endless input", () => {
  const JSON_TYPE = "application/json";
  const FORM_TYPE = "multipart/form-data; boundary=b";
  const encodePartHead = (name) => `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`;

  function expectFloodRefusal(name, expectedStatus, head, chunk) {
    return expectBoundedRefusal(name, expectedStatus, async () => {
      const { response, refusalMs } = await floodConnection(deployment.server.baseUrl, head, chunk);
      return { outcome: Number(response.toString().split(" ")[1]), refusalMs };
    });
  }

  function encodeAuthorizedHead(route, headers) {
    return encodeRequestHead(route, { Authorization: `Bearer ${account.token}`, ...headers });
  }

  test.each([
    ["push", 413, "PUT /sync/records", JSON_TYPE, '{"records":["', FILLER],
    ["sign-in request", 413, "POST /auth/request", JSON_TYPE, '{"email":"', FILLER],
    ["token form", 400, "POST /auth/token", "application/x-www-form-urlencoded", "code=", FILLER],
    ["photo", 413, "POST /media", FORM_TYPE, encodePartHead("file"), FILLER],
    ["stampId", 413, "POST /media", FORM_TYPE, encodePartHead("stampId"), FILLER],
    ["unknown form field", 413, "POST /media", FORM_TYPE, encodePartHead("other"), FILLER],
    ["form field header", 413, "POST /media", FORM_TYPE, "--b\r\nX-Filler: ", FILLER],
    ["form preamble", 413, "POST /media", FORM_TYPE, "\r\n", `${"a".repeat(1022)}\r\n`.repeat(64)],
    [
      "list of form fields",
      400,
      "POST /media",
      FORM_TYPE,
      encodePartHead("other"),
      `\r\n${encodePartHead("other")}`.repeat(1000)
    ]
  ])("refuses an endless %s", async (name, expectedStatus, route, contentType, prefix, filler) => {
    const headers = { "Content-Type": contentType, "Transfer-Encoding": "chunked" };
    const head = encodeAuthorizedHead(route, headers) + encodeChunk(prefix);

    await expectFloodRefusal(`an endless ${name}`, expectedStatus, head, encodeChunk(filler));
  });

  test("refuses a push that declares 1 TB", async () => {
    const headers = { "Content-Type": JSON_TYPE, "Content-Length": 1e12 };
    const head = encodeAuthorizedHead("PUT /sync/records", headers);

    await expectFloodRefusal("a push that declares 1 TB", 413, head, FILLER);
  });

  test("closes a WebSocket whose frame declares 1 TB", async () => {
    const handshake = encodeRequestHead("GET /sync/events", {
      Connection: "Upgrade",
      Upgrade: "websocket",
      "Sec-WebSocket-Key": Buffer.alloc(16).toString("base64"),
      "Sec-WebSocket-Version": 13
    });
    // A masked text frame: its opcode, a 64-bit length, and a mask of zeros.
    const frameHeader = Buffer.from("81ff" + "0000010000000000" + "00000000", "hex");
    const head = Buffer.concat([Buffer.from(handshake), frameHeader]);

    await expectBoundedRefusal("a WebSocket frame that declares 1 TB", 1002, async () => {
      const { response, refusalMs } = await floodConnection(
        deployment.server.baseUrl,
        head,
        FILLER
      );
      // A close frame without a reason ends with its code.
      return { outcome: response.readUInt16BE(response.length - 2), refusalMs };
    });
  });
});
