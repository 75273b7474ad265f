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
  /** The server has lost commits that this device knows of. */
  | 'historyLost'
  | 'unexpected';

/** An error whose message is written for the learner and is shown as it is. */
export class UserError extends Error {
  readonly kind: FailureKind;

  constructor(message: string, options: { kind?: FailureKind; cause?: unknown } = {}) {
    super(message, options);
    this.kind = options.kind ?? 'refused';
  }
}
