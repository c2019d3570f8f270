// Part of the service worker: a tapped notification brings the app forward, at that notice's screen.
self.addEventListener('notificationclick', (event) => {
  const { notification } = event;
  notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      if (!page) return self.clients.openWindow(self.registration.scope);
      page.postMessage({ tappedNotice: notification.data });
      return page.focus();
    }),
  );
});
