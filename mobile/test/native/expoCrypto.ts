import { createHash, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

export const getRandomValues = randomFillSync;

export async function digestStringAsync(algorithm, text, { encoding = 'hex' } = {}) {
  return createHash(algorithm).update(text).digest(encoding);
}
