/* global self */

// Hears a tap on the reminder. It controls no page: /sw.js is the one that keeps the app offline.

async function openEditor() {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const app = windows.find(({ frameType }) => frameType === 'top-level');
  if (!app) return self.clients.openWindow('/new');
  app.postMessage('reminderTapped');
  return app.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openEditor());
});
