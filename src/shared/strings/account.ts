export const account = {
  offline: 'The server cannot be reached.',
  silent: 'The server did not answer in time.',
  unavailable: 'The server has a problem. Try again in a moment.',
  foreignReply: 'Something other than the server answered, such as a Wi-Fi sign-in page.',
  noAccounts: 'No Notes Quiz Learning server answers at this address.',
  wrongCredentials: 'The e-mail or the password is wrong.',
  emailTaken: 'This e-mail is already used. Sign in, or reset its password.',
  resetLinkInvalid: 'This link is wrong, used or expired. Ask for another.',
  sessionExpired: 'Your session has ended. Sign in again to sync.',
  accountDeleted: 'Your account was deleted',
} as const;
