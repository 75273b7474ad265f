import { useEffect, useState, type FunctionComponent, type ReactNode } from 'react';
import { FailureState } from '../components/feedback/Loaded';
import { strings } from '../shared/strings';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * Keeps a screen's code out of the start. Unlike React.lazy it never suspends, which would hold a
 * screen back for 300 ms even when its code had long arrived.
 */
export function lazyScreen<Props extends object>(
  importScreen: () => Promise<FunctionComponent<Props>>,
  { isPreloaded = true } = {},
): FunctionComponent<Props> {
  let Imported: FunctionComponent<Props> | undefined;
  const load = async (): Promise<void> => void (Imported ??= await importScreen());
  if (isPreloaded) loaders.push(load);

  return function LazyScreen(props: Props): ReactNode {
    const [status, setStatus] = useState(Imported ? 'loaded' : 'loading');

    useEffect(() => {
      if (status !== 'loading') return;
      load().then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }, [status]);

    if (status === 'failed') {
      return <FailureState message={strings.failure.code} onRetry={() => setStatus('loading')} />;
    }
    return Imported && <Imported {...props} />;
  };
}

/** Loads the screens of every day, one at a time. One that fails reports it when it is opened. */
export async function preloadScreens(): Promise<void> {
  for (const load of loaders) await load().catch(() => undefined);
}
