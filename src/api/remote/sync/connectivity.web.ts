import type * as Twin from './connectivity';

// In Chromium, netinfo ignores these two events and reports each new estimate of the speed instead.
const EVENTS = ['online', 'offline'];

export const watchConnection: typeof Twin.watchConnection = listener => {
  const tell = (): void => listener(navigator.onLine);
  for (const type of EVENTS) addEventListener(type, tell);
  tell();
  return () => EVENTS.forEach(type => removeEventListener(type, tell));
};

/** Only Chromium has it, and only on phones does it have a type. */
type Connection = EventTarget & { type?: string; saveData?: boolean };

export const watchMetering: typeof Twin.watchMetering = listener => {
  const { connection } = navigator as { connection?: Connection };
  const tell = (): void =>
    listener(connection?.type === 'cellular' || connection?.saveData === true);
  connection?.addEventListener('change', tell);
  tell();
  return () => connection?.removeEventListener('change', tell);
};
