/** Makes the screens start on the calendar. On a phone they always do. */
export const forgetPlace: () => void = () => undefined;
