import { useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { createStore } from './src/api/store';
import { AppFrame } from './src/components/layout/AppFrame';
import { preloadScreens } from './src/navigation/lazyScreen';
import { Navigator } from './src/navigation/Navigator';
import { JournalGate } from './src/screens/startup/JournalGate';

export default function App(): ReactNode {
  const [store] = useState(createStore);
  return (
    <Provider store={store}>
      <AppFrame>
        <JournalGate onStarted={preloadScreens}>
          <Navigator />
        </JournalGate>
      </AppFrame>
    </Provider>
  );
}
