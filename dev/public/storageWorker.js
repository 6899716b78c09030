// Serves the origin private file system over HTTP, so that a stored file has a URI as on a phone.
const STORAGE_URL_PREFIX = '/app-storage/';

async function respondWithFile(path) {
  const names = path.split('/');
  const fileName = names.pop();
  try {
    let directory = await navigator.storage.getDirectory();
    for (const name of names) {
      directory = await directory.getDirectoryHandle(name);
    }
    const handle = await directory.getFileHandle(fileName);
    return new Response(await handle.getFile());
  } catch {
    return new Response(`No file at ${path}`, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(STORAGE_URL_PREFIX)) {
    event.respondWith(respondWithFile(decodeURI(pathname.slice(STORAGE_URL_PREFIX.length))));
  }
});
