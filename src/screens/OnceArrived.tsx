import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAwaitsFirstSyncQuery, useSyncNowMutation } from '../api/hooks/account';
import { useSyncStatus } from '../api/hooks/useSyncStatus';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { strings } from '../shared/strings';

function NotArrived(): ReactNode {
  const { reason } = useSyncStatus();
  const [syncNow, { error, isLoading }] = useSyncNowMutation();
  const hint = reason ? (error?.message ?? reason) : strings.sync.onItsWay;
  return (
    <EmptyState glyph={CloudDownload} title={strings.sync.notArrived} hint={hint}>
      {reason && <Button label={strings.retry} disabled={isLoading} onPress={() => syncNow()} />}
    </EmptyState>
  );
}

/** Goes around whatever says that there is nothing, which only a whole first sync can show. */
export function OnceArrived({ children }: PropsWithChildren): ReactNode {
  const { data: isAwaited } = useAwaitsFirstSyncQuery();
  if (isAwaited === undefined) return null;
  return isAwaited ? <NotArrived /> : children;
}
