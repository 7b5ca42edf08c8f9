// Serves the files that dev/browser/photoStorage.js keeps in Cache Storage.

// A page is uncontrolled on its first load and after a hard reload, and then sends a message.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith("/stored-files/")) {
    event.respondWith(
      caches.match(pathname).then((file) => file ?? new Response(null, { status: 404 }))
    );
  }
});
