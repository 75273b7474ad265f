export interface SyncStatus {
  /** With `expired`, nothing syncs until the next sign-in. `failed` is tried again by itself. */
  phase: 'syncing' | 'idle' | 'offline' | 'failed' | 'expired';
  /** Why it failed. */
  reason?: string;
  /** How far a long sync has come, from 0 to 1. */
  progress?: number;
  lastSyncAt?: string;
  /** Why a file has not gone up or come down. Records sync all the same. */
  fileProblem?: string;
  /** Only the files that are on screen or due are then fetched. */
  isMetered?: boolean;
}

/** Until a sync has gone through, nothing says that the device is up to date. */
export const STARTING: SyncStatus = { phase: 'syncing' };
