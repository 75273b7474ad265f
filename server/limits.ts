export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** docs/server.md states them. Those ending in PerHour count attempts. */
export const LIMITS = {
  accountRecords: 5_000_000,
  accountBytes: 2_000_000_000,
  registrationsPerHour: 300,
  signInsPerHour: 1000,
  guessesFromAddressPerHour: 10,
  guessesPerHour: 100,
  resetsPerHour: 200,
  resetsOfEmailPerHour: 5,
};

export type Limits = typeof LIMITS;
