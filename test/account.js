import './standIns/networking';
import { logIn, register } from '../src/api/remote/http/auth';
import { createClient } from '../src/api/remote/http/client';
import { createTokenStore } from '../src/api/remote/http/tokens';
import { PASSWORD } from './server.mjs';

let serial = 0;

/**
 * Signs in through the app's own client, with a keychain item of its own. `account` is what
 * `adoptJournal` takes, and `client` is the exchange's remote.
 */
export async function connect(server, email, { isNew = false, password = PASSWORD } = {}) {
  const credentials = { server: server.origin, email, password };
  const { account, tokens } = await (isNew ? register : logIn)(credentials);
  const store = createTokenStore(null, `device-${++serial}`);
  await store.save(account, tokens);
  return { account, store, client: createClient(account, store) };
}
