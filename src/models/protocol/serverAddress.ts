import { strings } from '../../shared/strings';

// React Native's URL neither checks nor normalises, so the address is read here.
const ADDRESS =
  /^(?:(https?):\/\/)?((?:[a-z\d-]+\.)*[a-z\d-]+|\[[a-f\d:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;
const MAX_PORT = 65_535;

/** Reads a server's address as it is typed or pasted. Plain http is for loopback alone. */
export function readServerAddress(typed: string): { origin: string } | { problem: string } {
  const text = typed.trim().toLowerCase();
  if (text === '') return { problem: strings.account.serverRequired };
  const [, scheme, host, port] = ADDRESS.exec(text) ?? [];
  if (!host || Number(port) > MAX_PORT) return { problem: strings.account.serverInvalid };
  const isLoopback = LOOPBACK.test(host);
  if (scheme === 'http' && !isLoopback) return { problem: strings.account.serverInsecure };
  return {
    origin: `${scheme ?? (isLoopback ? 'http' : 'https')}://${host}${port ? `:${port}` : ''}`,
  };
}
