import { photoStorage } from "./photoStorage";

/** A download's temporary file is an object URL, which `photoStorage` imports or revokes. */
export const photoTransfer = {
  async uploadFile({ url, headers, path, fields, signal }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append("file", new Blob([await photoStorage.readBytes(path)], { type: "image/jpeg" }));
    const response = await fetch(url, { method: "POST", headers, body, signal });
    return { status: response.status, text: await response.text() };
  },

  async downloadFile({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    const { ok, status } = response;
    return ok ? { status, uri: URL.createObjectURL(await response.blob()) } : { status };
  }
};
