import { Directory, File, Paths, UploadType } from "expo-file-system";
import { createPhotoTransfer } from "./photoTransfer";

jest.mock("expo-crypto", () => require("node:crypto"));

const REQUEST = {
  url: "https://api.stamplet.test/media",
  headers: { Authorization: "Bearer token" },
  signal: new AbortController().signal
};
const UPLOAD = { ...REQUEST, path: "diaries/1/photos/2.jpg", fields: { stampId: "2" } };

let photoTransfer;

beforeEach(() => {
  photoTransfer = createPhotoTransfer();
  jest.spyOn(File, "downloadFileAsync");
  jest.spyOn(File.prototype, "upload").mockResolvedValue({ status: 200, body: "{}" });
});

afterEach(() => jest.restoreAllMocks());

const listDownloadUris = () => new Directory(Paths.cache, "downloads").list().map(({ uri }) => uri);

function failDownload(message) {
  File.downloadFileAsync.mockImplementation(async (url, destination) => {
    destination.write("partial");
    throw new Error(message);
  });
}

test("uploads the stored file as a multipart form in a foreground session", async () => {
  await photoTransfer.uploadFile(UPLOAD);

  const [file] = File.prototype.upload.mock.contexts;
  expect(file.uri).toBe(new File(Paths.document, UPLOAD.path).uri);
  expect(File.prototype.upload).toHaveBeenCalledWith(REQUEST.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: "image/jpeg",
    parameters: { stampId: "2" },
    sessionType: "foreground",
    headers: REQUEST.headers,
    signal: REQUEST.signal
  });
});

test("returns the status of a refused upload", async () => {
  File.prototype.upload.mockResolvedValue({ status: 401, body: "{}" });

  expect(await photoTransfer.uploadFile(UPLOAD)).toEqual({ status: 401, text: "{}" });
});

test("passes the headers and the signal to the native download", async () => {
  await photoTransfer.downloadFile(REQUEST);

  const { url, ...options } = REQUEST;
  expect(File.downloadFileAsync).toHaveBeenCalledWith(url, expect.any(File), options);
});

test("downloads each file under its own temporary name", async () => {
  const firstResponse = await photoTransfer.downloadFile(REQUEST);
  const secondResponse = await photoTransfer.downloadFile(REQUEST);

  expect(firstResponse.status).toBe(200);
  expect(listDownloadUris()).toEqual([firstResponse.uri, secondResponse.uri]);
});

test("discards the downloads that an earlier process left", async () => {
  await createPhotoTransfer().downloadFile(REQUEST);

  const { uri } = await photoTransfer.downloadFile(REQUEST);

  expect(listDownloadUris()).toEqual([uri]);
});

test.each([
  ["iOS", "Unable to download a file: response has status 404"],
  ["Android", "Call rejected.\n→ Caused by: Unable to download a file: response has status: 404"]
])("reads the status from the %s error message", async (_, message) => {
  failDownload(message);

  expect(await photoTransfer.downloadFile(REQUEST)).toEqual({ status: 404 });
});

test("deletes the partial file of an interrupted download", async () => {
  failDownload("unexpected end of stream");

  await expect(photoTransfer.downloadFile(REQUEST)).rejects.toThrow("unexpected end of stream");

  expect(listDownloadUris()).toEqual([]);
});

test("refuses a download when less than 100 MB is free", async () => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(99_999_999);

  await expect(photoTransfer.downloadFile(REQUEST)).rejects.toMatchObject({ code: "storage_full" });
});
