// Answers with the copy that services/app-copy.web.ts keeps, when the server does not.

const PATIENCE_MS = 3000;

const copyOf = (request) => caches.match(request, { ignoreVary: true });

async function page(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fresh, late]).catch(() => undefined);
  return answer?.status < 500 ? answer : ((await copyOf('/')) ?? fresh);
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (new URL(request.url).pathname.startsWith('/api/')) return;
  if (request.destination === 'document') event.respondWith(page(request));
  // These are named by their content, so a copy is never out of date.
  else if (['script', 'font'].includes(request.destination))
    event.respondWith(copyOf(request).then((copy) => copy ?? fetch(request)));
});
