// Keeps files in Cache Storage. dev/public/fileWorker.js serves them, so that `resolveUri` can be
// synchronous and its URLs work offline.
const CACHE_NAME = "stored-files";

function resolveUri(path) {
  return `${window.location.origin}/${CACHE_NAME}/${path}`;
}

async function findFile(path) {
  return (await caches.open(CACHE_NAME)).match(resolveUri(path));
}

async function writeBytes(path, bytes) {
  const response = new Response(bytes, { headers: { "Content-Type": "image/jpeg" } });
  await (await caches.open(CACHE_NAME)).put(resolveUri(path), response);
}

export const photoStorage = {
  resolveUri,
  hasFile: async (path) => (await findFile(path)) !== undefined,
  getFileSize: async (path) => (await (await findFile(path)).blob()).size,
  async readBytes(path) {
    const response = await findFile(path);
    if (!response) {
      throw new Error(`no stored file at path ${path}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
  writeBytes,
  async importFile(sourceUri, path) {
    await writeBytes(path, await (await fetch(sourceUri)).blob());
    URL.revokeObjectURL(sourceUri);
  },
  async deleteFile(path) {
    await (await caches.open(CACHE_NAME)).delete(resolveUri(path));
  },
  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    const children = requests.filter(({ url }) => url.startsWith(resolveUri(`${path}/`)));
    await Promise.all(children.map((request) => cache.delete(request)));
  },
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  // Object URLs do not outlive the page.
  async deleteTemporaryPhotosBefore() {}
};

/** Resolves once the service worker controls this page. */
export async function startFileWorker() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) {
    return;
  }
  const controllerChange = new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
  });
  await serviceWorker.register("/fileWorker.js");
  (await serviceWorker.ready).active.postMessage("claimClients");
  await controllerChange;
}
