// @react-native-community/netinfo. A listener soon hears the present state, and then each change.
import { disk } from './opSqlite';

const listeners = new Set();
let isProbing = true;
let offlineAtWipe;
let meteredAtWipe;

export const isConnected = () => offlineAtWipe !== disk.wipes;

function state() {
  if (!isConnected()) return { type: 'none', isConnected: false, details: null };
  const isConnectionExpensive = meteredAtWipe === disk.wipes;
  const type = isConnectionExpensive ? 'cellular' : 'wifi';
  return { type, isConnected: true, details: { isConnectionExpensive } };
}

/** Airplane mode, for the rest of the test at most. */
export function setConnected(connected) {
  offlineAtWipe = connected ? undefined : disk.wipes;
  for (const listener of listeners) listener(state());
}

/** Mobile data, likewise. */
export function setMetered(isMetered) {
  meteredAtWipe = isMetered ? disk.wipes : undefined;
  for (const listener of listeners) listener(state());
}

export const fetch = async () => state();

export function configure({ reachabilityShouldRun = () => true }) {
  isProbing = reachabilityShouldRun();
  // So does the library.
  listeners.clear();
}

export function addEventListener(listener) {
  if (isProbing) throw new Error('netinfo would now probe a third party');
  listeners.add(listener);
  Promise.resolve().then(() => listener(state()));
  return () => listeners.delete(listener);
}
