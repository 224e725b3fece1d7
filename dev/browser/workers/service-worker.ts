import { mimeTypeFor } from '@sitecairn/contracts';
import parseRange from 'range-parser';
import { FILES_URL, openFile, whenMissing } from '../files/opfs';
import { isHeld, RADIO_OFF } from '../world/locks';

// Gives stored files the addresses that images and players need, as `file://` does on a phone.

declare const self: ServiceWorkerGlobalScope;

async function serveFile(path: string, rangeHeader: string | null): Promise<Response> {
  const file = await openFile(path).catch(whenMissing(null));
  if (!file) return new Response(null, { status: 404 });

  const headers = {
    'Accept-Ranges': 'bytes',
    'Content-Type': mimeTypeFor(path.split('.').at(-1) ?? '') ?? 'application/octet-stream',
  };
  if (!rangeHeader) return new Response(file, { headers });

  const ranges = parseRange(file.size, rangeHeader);
  if (typeof ranges === 'number' || !ranges[0]) return new Response(null, { status: 416 });
  const { start, end } = ranges[0];
  return new Response(file.slice(start, end + 1), {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${start}-${end}/${file.size}` },
  });
}

/** Cloud previews do not go through the app's HTTP client, and airplane mode must stop them too. */
async function servePreview(request: Request): Promise<Response> {
  return (await isHeld(RADIO_OFF)) ? Response.error() : fetch(request);
}

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.origin) {
    if (['image', 'video', 'audio'].includes(request.destination))
      event.respondWith(servePreview(request));
  } else if (pathname.startsWith(FILES_URL)) {
    const path = decodeURIComponent(pathname.slice(FILES_URL.length));
    event.respondWith(serveFile(path, request.headers.get('Range')));
  }
});
