// Starts the service worker that opens the app offline. Only a built, secure page can have one.
const { serviceWorker } = navigator;

// What loaded before the worker was in charge passed it by, so it is told to store those too.
function storeLoadedParts() {
  const urlsToCache = performance.getEntriesByType('resource').map(({ name }) => name);
  serviceWorker.controller.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
}

if (serviceWorker && !__DEV__) {
  serviceWorker.addEventListener('controllerchange', () => setTimeout(storeLoadedParts, 2000));
  // Where the browser refuses, as in some private windows, the app works online as before.
  window.addEventListener('load', () =>
    serviceWorker.register('/app/sw.js', { scope: '/app' }).catch(() => {}),
  );
}
