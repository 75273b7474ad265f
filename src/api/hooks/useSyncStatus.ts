import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '../remote/sync/status';
import { useServices } from './ServicesProvider';

export type { SyncStatus };

export function useSyncStatus(): SyncStatus {
  const { session } = useServices();
  return useSyncExternalStore(session.onStatus, session.status);
}
