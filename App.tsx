import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { ServicesProvider } from './src/api/hooks/ServicesProvider';
import type { Journal } from './src/api/journal/journal';
import { createSession } from './src/api/remote/account/session';
import { AppFrame } from './src/components/layout/AppFrame';
import { preloadScreens } from './src/navigation/lazyScreen';
import { Navigator } from './src/navigation/Navigator';
import { ResetLinkGate } from './src/navigation/ResetLinkGate';
import { CrashBoundary } from './src/screens/startup/CrashBoundary';
import { JournalGate } from './src/screens/startup/JournalGate';

export default function App({ journal }: { journal: Journal }): ReactNode {
  const services = useMemo(() => ({ journal, session: createSession(journal) }), [journal]);
  const { session } = services;
  const onStarted = useCallback(() => {
    session.start();
    void preloadScreens();
  }, [session]);
  useEffect(() => session.stop, [session]);

  return (
    <AppFrame>
      <CrashBoundary>
        <ServicesProvider services={services}>
          <ResetLinkGate>
            <JournalGate onStarted={onStarted}>
              <Navigator />
            </JournalGate>
          </ResetLinkGate>
        </ServicesProvider>
      </CrashBoundary>
    </AppFrame>
  );
}
