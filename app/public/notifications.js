// The browser build's service worker. It only passes a tapped notification on to the page, and caches nothing.
async function open(target) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow('/');
  if (target) page.postMessage(target);
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
