export const credentials = {
  emailRequired: 'Enter your e-mail.',
  emailInvalid: 'Enter an e-mail like name@example.com.',
  passwordRequired: 'Enter your password.',
  passwordTooShort: (limit: number): string => `Use at least ${limit} characters.`,
  passwordTooLong: (limit: number): string => `Use at most ${limit} characters.`,
} as const;
