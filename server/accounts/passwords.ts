import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../http/refusal';

// OWASP's minimum for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether é is one character or two.
const normal = (password: string): string => password.normalize('NFC');

export const wrongCredentials = (): Refusal =>
  new Refusal('wrongCredentials', 'The e-mail or the password is wrong.');

export const hashPassword = (password: string): Promise<string> => hash(normal(password), COST);

/** With no hash to compare, it takes as long as it would with one. */
export async function isPassword(password: string, stored?: string | null): Promise<boolean> {
  if (stored) return verify(stored, normal(password));
  await hashPassword(password);
  return false;
}
