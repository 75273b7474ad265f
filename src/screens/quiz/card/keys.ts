/** What each key does, by the lower-case character on it. */
export type KeyActions = Partial<Record<string, () => void>>;

/** Whether to mention the keys. */
export const hasKeyboard: () => boolean = () => false;

/** Listens to the keyboard, in a browser. */
export const useKeys: (actions: KeyActions) => void = () => undefined;
