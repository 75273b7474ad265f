export type FailureKind =
  /** The input broke a rule, which the message names. */
  | 'refused'
  | 'storageFull'
  | 'storageCleared'
  | 'storageBlocked'
  | 'inUse'
  | 'unreadable'
  | 'newer'
  /** The server cannot be reached, or did not answer properly. Both may pass. */
  | 'offline'
  | 'unavailable'
  | 'badCertificate'
  /** A request may or may not have been carried out. */
  | 'unconfirmed'
  /** What answers at that address is not this app's server. */
  | 'noAccounts'
  | 'wrongCredentials'
  | 'emailTaken'
  | 'resetLinkInvalid'
  /** The session has ended. The journal stays, and syncs again after a sign-in. */
  | 'sessionExpired'
  | 'accountDeleted'
  /** The server has lost commits that this device knows of. */
  | 'historyLost'
  /** The account, or the server's whole disk, has no room for a push. Deletes still go. */
  | 'accountFull'
  | 'unexpected';

/** An error whose message is written for the learner and is shown as it is. */
export class UserError extends Error {
  readonly kind: FailureKind;

  constructor(message: string, options: { kind?: FailureKind; cause?: unknown } = {}) {
    super(message, options);
    this.kind = options.kind ?? 'refused';
  }
}

export const isFailure = (error: unknown, kind: FailureKind): boolean =>
  error instanceof UserError && error.kind === kind;
