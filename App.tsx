import { useMemo, type ReactNode } from 'react';
import type { Journal } from './src/api/journal/journal';
import { ServicesProvider } from './src/api/ServicesProvider';
import { AppFrame } from './src/components/layout/AppFrame';
import { preloadScreens } from './src/navigation/lazyScreen';
import { Navigator } from './src/navigation/Navigator';
import { CrashBoundary } from './src/screens/startup/CrashBoundary';
import { JournalGate } from './src/screens/startup/JournalGate';

export default function App({ journal }: { journal: Journal }): ReactNode {
  const services = useMemo(() => ({ journal }), [journal]);
  return (
    <AppFrame>
      <CrashBoundary>
        <ServicesProvider services={services}>
          <JournalGate onStarted={preloadScreens}>
            <Navigator />
          </JournalGate>
        </ServicesProvider>
      </CrashBoundary>
    </AppFrame>
  );
}
