/** Long enough for the first screen to be filled before the rest of the app is fetched. */
const FIRST_START_MS = 700;

/** After this, a new version that has not taken over is left for the next start. */
const HANDOVER_MS = 3000;

/** Blur is all that the page hears of a tap in the editor's frame. */
const SIGNS_OF_USE = ['pointerdown', 'keydown', 'input', 'blur'];

/** A new version is taken at once while the page is untouched. Otherwise it waits for a start. */
async function takeUpdates(
  workers: ServiceWorkerContainer,
  loading: Promise<unknown>,
): Promise<void> {
  const startUrl = location.href;
  let untouched = true;
  for (const type of SIGNS_OF_USE) {
    addEventListener(type, () => (untouched = false), { capture: type !== 'blur', once: true });
  }

  workers.addEventListener('controllerchange', () => {
    if (!untouched) return;
    // A screen may have taken a link's secret out of the address.
    history.replaceState(history.state, '', startUrl);
    location.reload();
  });

  const registration = await workers.ready;
  const take = (): void => {
    if (untouched) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  };
  const watch = (): void => registration.installing?.addEventListener('statechange', take);
  registration.addEventListener('updatefound', watch);
  watch();
  if (registration.waiting) {
    // Chromium puts the handover off if the old version is asked for a file meanwhile.
    await loading;
    take();
    await new Promise(resolve => setTimeout(resolve, HANDOVER_MS));
  }

  // This fails while offline, and the next start or return asks again.
  const check = (): void => void (document.hidden || registration.update().catch(() => undefined));
  document.addEventListener('visibilitychange', check);
  check();
}

/**
 * Keeps the whole app in the browser, one version at a time, so that it starts with no server.
 * `loading` is what this version has begun to fetch. Resolves when it may go on.
 */
export async function keepForOffline(loading: Promise<unknown>): Promise<void> {
  // Missing in some private windows.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (workers?.controller) return takeUpdates(workers, loading);
  setTimeout(() => workers?.register('/sw.js').catch(console.warn), FIRST_START_MS);
}
