/** What each key does, by its `keyName`. */
export type KeyActions = Partial<Record<string, () => void>>;

/** Whether to mention the keys. */
export const hasKeyboard: () => boolean = () => false;

/** Whether shortcuts are held with Command, and not with Control. */
export const hasCommandKey: () => boolean = () => false;

/** Listens to the keyboard, in a browser. */
export const useKeys: (actions: KeyActions) => void = () => undefined;
