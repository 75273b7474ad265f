import { counted } from './counting';

const changeCount = counted('unsent change');
const draftCount = counted('draft');
const fileCount = counted('unsent picture or sound', 'unsent pictures or sounds');

export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signingIn: 'Signing in…',
  create: 'Create account',
  creating: 'Creating…',
  tagline: 'Write down what you learned today, and be quizzed on it.',
  email: 'E-mail',
  password: 'Password',
  passwordHint: (limit: number): string => `At least ${limit} characters`,
  reveal: 'Show what I type',
  conceal: 'Mask what I type',
  server: 'Server',
  serverExample: 'notes.example.com',
  serverRequired: 'Enter the address of your server.',
  serverInvalid: 'Enter an address like notes.example.com.',
  serverInsecure: 'The address must begin with https, so that your notes travel encrypted.',
  serverUnreached: 'If you are online, check this address.',
  newHere: 'New here?',
  signUpClosed: 'New here? Ask whoever runs this server for an account.',
  haveAccount: 'Have an account?',
  forgot: 'Forgot password?',
  remembered: 'Remembered it?',
  without: 'Use without an account',
  aboutWithout: 'It all stays on this device until you sign in.',
  adoption: 'The journal on this device will be added to the account, and sent to its server.',
  ownedBy: (email: string): string =>
    `The journal of ${email} is safe on this device. Sign in again to sync it.`,
  connectToSignIn: 'Connect to sign in',
  connectToReset: 'Connect to reset your password',
  connectToDelete: 'Connect to delete your account.',
  filesOnly: 'This address has no accounts',
  aboutFilesOnly:
    'It serves only the app’s files. Everything else works, and your journal stays in this browser.',

  reset: 'Reset password',
  aboutReset: 'You will get a link to choose a new password.',
  sendLink: 'Send reset link',
  sendingLink: 'Sending…',
  delivery: {
    mailed: 'If this e-mail has an account, a link is on its way. It works once, for an hour.',
    printed:
      'This server sends no mail. If this e-mail has an account, the link is printed in the terminal where the server runs.',
    notSetUp: 'Password reset is not set up on this server. Ask the person who runs it.',
  },
  newPassword: 'New password',
  savePassword: 'Save password',
  connectToSave: 'Connect to save your password',
  saving: 'Saving…',
  anotherLink: 'Ask for another link',
  passwordChanged: 'Your password was changed',
  aboutChanged: (email: string): string =>
    `Sign in as ${email}. Each of your devices asks for the new password.`,
  signInElsewhere: 'The app is open in another tab or window. Go there to sign in.',
  askElsewhere:
    'The app is open in another tab or window. Go there, and choose “Forgot password?”.',
  aboutFirstPassword: 'An account has been made for you. Choose its password.',
  firstLinkInvalid:
    'This link is wrong, used or expired. If you have not chosen a password yet, ask whoever runs this server for another.',
  accountReady: 'Your account is ready',
  aboutReady: (email: string, server: string): string =>
    `You sign in as ${email}. On a phone, give ${server} as the server.`,
  signOutFirst: (email: string): string =>
    `This browser holds the journal of ${email}. To use your account here, first sign out in Settings.`,
  openApp: 'Open the app',

  unsent: ({ changes, files, drafts }: Record<'changes' | 'files' | 'drafts', number>): string =>
    [
      changes > 0 && changeCount(changes),
      files > 0 && fileCount(files),
      drafts > 0 && draftCount(drafts),
    ]
      .filter(Boolean)
      .join(' and '),
  handover: 'This journal is another account’s',
  aboutHandover: (from: string, to: string): string =>
    from === to
      ? `It belongs to an earlier account of ${from}, which this server does not know. You can add it, whole, to the new one.`
      : `It belongs to ${from}, and you signed in as ${to}. Nothing has been sent or changed.`,
  handoverRisk: (unsent: string): string => `It holds ${unsent} that no server has.`,
  addJournal: 'Add it to this account',
  replaceJournal: 'Remove it from this device',
  confirmReplace: 'Remove this journal?',
  aboutReplace: 'Whatever its own account does not have will be gone for good.',
  replace: 'Remove and sign in',

  aboutNoAccount:
    'Without an account the app sends nothing anywhere. Sign in to sync your devices.',
  notKept:
    'This browser may remove your journal if it runs short of space. An account or a backup keeps it safe.',
  signOut: 'Sign out',
  signingOut: 'Signing out…',
  aboutSigningOut: 'Checking that your account has everything.',
  aboutLeaving: 'Signing out removes the journal from this device. Your account keeps it.',
  confirmSignOut: 'Sign out now?',
  signOutRisk: (unsent: string): string =>
    `Only this device has ${unsent}, which signing out would remove for good.`,
  signOutUnconfirmed:
    'The server has not confirmed that it still has your journal. Signing out removes it from this device.',
  signOutSafe: 'Your account now has everything. Signing out removes it from this device.',
  signOutNow: 'Sign out now',
  draftsNotBackedUp: 'A backup holds no drafts. Go back, and save the ones you want.',
  stay: 'Stay signed in',
  discard: 'Discard and sign out',
  signedOut: 'You are signed out',
  delete: 'Delete my account and data',
  aboutDelete:
    'Your account and its whole journal will be gone for good: from this device now, from your others when they next connect, and from the server. Backup files are not touched.',
  deletionUnconfirmed:
    'The server’s answer did not arrive, so it is not known whether your account was deleted. This device finds out when it next connects, and empties if it was.',
  notDeleted: 'Your account was not deleted. Try again.',

  offline: 'The server cannot be reached.',
  badCertificate:
    'The server’s certificate is not trusted, has expired or is for another name. Ask the person who runs it, and check this phone’s date.',
  localNetworkBarred:
    'To reach a server on your own network, allow “Nearby devices” for this app in Android’s settings.',
  silent: 'The server did not answer in time.',
  unavailable: 'The server has a problem. Try again in a moment.',
  foreignReply: 'Something other than the server answered, such as a Wi-Fi sign-in page.',
  diskFull:
    'The server’s disk is full. Your changes are safe here, and are sent once it has room. Tell whoever runs it.',
  noAccounts: 'No Notes Quiz Learning server answers at this address.',
  wrongCredentials: 'The e-mail or the password is wrong.',
  emailTaken: 'This e-mail is already used. Sign in, or reset its password.',
  resetLinkInvalid: 'This link is wrong, used or expired. Ask for another.',
  sessionExpired: 'Your session has ended. Sign in again to sync.',
  accountDeleted: 'Your account was deleted',
  aboutDeleted: 'Your account was deleted, and its journal has been removed from this device.',
} as const;
