// react-native-keychain's generic passwords: one item for each service.
import { disk } from './opSqlite';

export { ACCESSIBLE, STORAGE_TYPE } from '../../node_modules/react-native-keychain/src/enums';

let state;

/** Each test starts with an empty one. With `isDamaged`, items can no longer be decrypted. */
export function keychain() {
  if (state?.wipes !== disk.wipes) state = { wipes: disk.wipes, items: new Map() };
  return state;
}

export async function setGenericPassword(username, password, { service = '', ...options } = {}) {
  if (!username || !password) throw new Error('you passed empty or null username/password');
  keychain().items.set(service, { username, password, service, ...options });
  return { service, storage: options.storage };
}

export async function getGenericPassword({ service = '' } = {}) {
  const item = keychain().items.get(service);
  if (!item) return false;
  if (keychain().isDamaged) throw new Error('Decryption failed');
  return { username: item.username, password: item.password, service, storage: item.storage };
}

export async function resetGenericPassword({ service = '' } = {}) {
  keychain().items.delete(service);
  return true;
}
