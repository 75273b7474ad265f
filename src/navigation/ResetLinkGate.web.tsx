import { useSyncExternalStore } from 'react';
import { lazyScreen } from './lazyScreen';
import type * as Twin from './ResetLinkGate';

const RESET_PATH = '/reset-password';

const NewPasswordScreen = lazyScreen(
  async () => (await import('../screens/signIn/link/NewPasswordScreen')).NewPasswordScreen,
);

function onNewLink(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

const linkToken = (): string | null =>
  location.pathname === RESET_PATH
    ? new URLSearchParams(location.hash.slice(1)).get('token')
    : null;

// It stands outside the journal's gate: a link opens a new tab, while the first holds the journal.
export const ResetLinkGate: typeof Twin.ResetLinkGate = ({ children }) => {
  const token = useSyncExternalStore(onNewLink, linkToken);
  if (!token) return children;
  return (
    <NewPasswordScreen
      key={token}
      server={location.origin}
      token={token}
      isFirst={new URLSearchParams(location.search).has('new')}
      onOpenApp={() => location.replace('/')}
      onSignIn={() => location.replace('/sign-in')}
      onAskAgain={() => location.replace(RESET_PATH)}
    />
  );
};
