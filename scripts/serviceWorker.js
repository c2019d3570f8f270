import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Writes the worker that opens the built app offline. It stores the page with the files that the
 * page names, and other parts as they are used, so it downloads nothing that the user does not need.
 */
export function writeServiceWorker(dist) {
  const page = readFileSync(join(dist, 'index.html'), 'utf8');
  const named = [...page.matchAll(/"\/app\/(_expo\/[^"]+)"/g)].map(([, file]) => file);
  return generateSW({
    swDest: join(dist, 'sw.js'),
    globDirectory: dist,
    globPatterns: ['index.html', ...named],
    dontCacheBustURLsMatching: /^_expo\//,
    directoryIndex: null,
    importScripts: ['notice-taps.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    runtimeCaching: [
      {
        // The server is asked first, so a new release opens at once.
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: 'index.html' } },
      },
      {
        urlPattern: /\/app\/(_expo|assets)\//,
        handler: 'CacheFirst',
        options: { cacheName: 'parts', expiration: { maxEntries: 40 } },
      },
    ],
  });
}
