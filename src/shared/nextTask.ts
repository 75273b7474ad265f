/** Resolves once the screen has had a turn to draw and to take taps. */
export const nextTask = (): Promise<void> => new Promise(resolve => setTimeout(resolve));
