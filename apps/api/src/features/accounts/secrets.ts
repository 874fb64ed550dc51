import * as argon2 from '@node-rs/argon2';

/** OWASP's first recommendation for Argon2id, which is the library's default variant. */
const STRENGTH = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** For what can be guessed: passwords and codes. Keyboards differ in how they compose accents. */
export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(secret.normalize('NFKC'), STRENGTH);
}

/** Takes as long with no hash as with a wrong one, so that timing tells nobody who has an account. */
export async function verifySecret(
  storedHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (storedHash) return argon2.verify(storedHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
