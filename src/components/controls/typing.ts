export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard stays up, for the next field or to correct this one. Browsers know the older name. */
export const KEEPS_KEYBOARD = { submitBehavior: 'submit', blurOnSubmit: false } as const;
