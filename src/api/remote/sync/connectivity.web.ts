import type * as Twin from './connectivity';

// In Chromium, netinfo ignores these two events and reports each new estimate of the speed instead.
const EVENTS = ['online', 'offline'];

export const watchConnection: typeof Twin.watchConnection = listener => {
  const tell = (): void => listener(navigator.onLine);
  for (const type of EVENTS) addEventListener(type, tell);
  tell();
  return () => EVENTS.forEach(type => removeEventListener(type, tell));
};
