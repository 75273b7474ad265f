import type * as Twin from './tokens';

export const usesCookie: typeof Twin.usesCookie = true;

/** The access token lasts as long as the page. */
export const createTokenStore: typeof Twin.createTokenStore = () => {
  const byOwner = new Map<string, Twin.Tokens>();
  return {
    load: async ({ id }) => byOwner.get(id) ?? null,
    save: async ({ id }, { accessToken }) => void byOwner.set(id, { accessToken }),
    clear: async () => byOwner.clear(),
  };
};
