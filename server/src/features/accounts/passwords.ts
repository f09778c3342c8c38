import { hash, verify } from '@node-rs/argon2';

/** Argon2id. Text is normalised first, since keyboards encode the same accented letter in different ways. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Does the same work with no stored hash, so that timing does not tell which emails have an account. */
export async function matchesPassword(storedHash: string | null | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
