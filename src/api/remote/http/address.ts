/** The server that the app came from. A phone has none, and is given one at sign-in. */
export const ownServer: string | null = null;
