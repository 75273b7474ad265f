// Where the journal's file lies. On a phone that is the app's own storage, which needs no care.

/** Throws if the file has been taken away while it was open. */
export const checkStorage: () => Promise<void> = () => Promise.resolve();

/** Asks the system to keep the file for good, and gives its answer. */
export const keepStorage: () => Promise<boolean> = () => Promise.resolve(true);

/** Lets the driver try again after a failed start. */
export const resetDriver: () => void = () => undefined;
