import { useSyncExternalStore } from 'react';
import { useServices } from './ServicesProvider';
import type { SyncStatus } from '../remote/sync/status';

export function useSyncStatus(): SyncStatus {
  const { session } = useServices();
  return useSyncExternalStore(session.onStatus, session.status);
}
