export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far a clock may step back, or differ between processes, before it counts as wrong. */
export const CLOCK_SLACK = 5 * MINUTE;

/** Files may fill an account to this part of its limit. The rest is left to records. */
export const FILES_PART = 0.9;
/** With what was deleted and is not yet purged, an account may be this many times its limit. */
export const KEPT_PART = 2;

/** docs/server.md states them. Those ending in PerHour count attempts. */
export const LIMITS = {
  accountRecords: 5_000_000,
  accountBytes: 2_000_000_000,
  accountFiles: 200_000,
  /** The free space that pushes leave alone: these bytes, or this part of a small disk. */
  diskReserveBytes: 250_000_000,
  diskReservePart: 1 / 8,
  /** Of large requests and replies, in one process. An account has one share for records and one for files. */
  bytesInFlight: 160_000_000,
  accountBytesInFlight: 16_000_000,
  accountRequestsInFlight: 100,
  /** How long no byte may move on a connection with a request. */
  silenceMs: 30_000,
  registrationsPerHour: 300,
  signInsPerHour: 1000,
  guessesFromAddressPerHour: 10,
  guessesPerHour: 100,
  resetsPerHour: 200,
  resetsOfEmailPerHour: 5,
  /** The pauses before a mail is tried again. */
  mailRetryMs: [5000, 30_000, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE],
};

export type Limits = typeof LIMITS;
