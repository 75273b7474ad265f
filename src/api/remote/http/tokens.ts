import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Owner } from '../../journal/device';
import type { Journal } from '../../journal/journal';

export interface Tokens {
  /** A browser has none as its page starts. */
  accessToken?: string;
  /** A browser has it in a cookie, which no script can read. */
  refreshToken?: string;
  /** Tells the server which cookie a browser last got, should a kill have set that back. */
  receipt?: string;
}

/** Holds the tokens of one session, and gives them out for that account and server alone. */
export interface TokenStore {
  load(owner: Owner): Promise<Tokens | null>;
  save(owner: Owner, tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** Whether the server is asked to put the refresh token in a cookie. */
export const usesCookie: boolean = false;

const nameOf = ({ id, server }: Owner): string => `${id} ${server}`;

export const createTokenStore = (_journal: Journal, service = 'session'): TokenStore => ({
  async load(owner) {
    // An item that can no longer be decrypted is as good as none: the learner signs in again.
    const item = await getGenericPassword({ service }).catch(() => false as const);
    return item && item.username === nameOf(owner) ? JSON.parse(item.password) : null;
  },
  async save(owner, { accessToken, refreshToken }) {
    await setGenericPassword(nameOf(owner), JSON.stringify({ accessToken, refreshToken }), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
});
