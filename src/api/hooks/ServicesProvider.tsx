import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Provider } from 'react-redux';
import { createStore, refresh, type Services } from './store';

const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => use(ServicesContext) as Services;

/**
 * Gives the screens the journal, and a cache that follows its commits. Once the journal is erased,
 * both the cache and the screens start anew, so that nothing of it outlives it.
 */
export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [{ store, life }, setCache] = useState(() => ({ store: createStore(services), life: 0 }));

  useEffect(
    () =>
      services.journal.onChange(changed => {
        if (changed.has('erased')) setCache({ store: createStore(services), life: life + 1 });
        else void refresh(store, changed);
      }),
    [services, store, life],
  );

  return (
    <ServicesContext value={services}>
      <Provider key={life} store={store}>
        {children}
      </Provider>
    </ServicesContext>
  );
}
