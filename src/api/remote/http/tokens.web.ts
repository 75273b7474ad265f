import { toFailure } from '../../../shared/failure';
import { deviceValue } from '../../journal/device';
import type * as Twin from './tokens';

export const usesCookie: typeof Twin.usesCookie = true;

/** Chromium writes a cookie up to 30 seconds late, and the journal is written at once. */
const lastReceipt = deviceValue<string>('receipt', null);

/** The access token lasts as long as the page. The receipt goes when the journal is erased. */
export const createTokenStore: typeof Twin.createTokenStore = journal => {
  const accessTokens = new Map<string, string | undefined>();
  return {
    load: async ({ id }) => ({
      accessToken: accessTokens.get(id),
      receipt: (await journal.read(lastReceipt.get)) ?? undefined,
    }),
    async save({ id }, { accessToken, receipt = null }) {
      accessTokens.set(id, accessToken);
      // Only a kill makes it matter, so a full disk must not keep the account out of reach.
      await journal.write(tx => lastReceipt.set(tx, receipt)).catch(toFailure);
    },
    clear: async () => accessTokens.clear(),
  };
};
