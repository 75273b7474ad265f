import type { Store } from '@reduxjs/toolkit';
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

/** All that the screens hold, from one erasure of the journal to the next. */
interface Life {
  number: number;
  services: Services;
  store: Store;
}

function newLife(given: Services, number: number): Life {
  const services = { ...given, journal: given.journal.untilErased() };
  return { number, services, store: createStore(services) };
}

/**
 * Gives the screens the journal, and a cache that follows its commits. Once the journal is erased,
 * both the cache and the screens start anew, and what the old ones still write is refused.
 */
export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [life, setLife] = useState(() => newLife(services, 0));

  useEffect(
    () =>
      services.journal.onChange(changed => {
        if (changed.has('erased')) setLife(newLife(services, life.number + 1));
        else void refresh(life.store, changed);
      }),
    [services, life],
  );

  return (
    <ServicesContext value={life.services}>
      <Provider key={life.number} store={life.store}>
        {children}
      </Provider>
    </ServicesContext>
  );
}
