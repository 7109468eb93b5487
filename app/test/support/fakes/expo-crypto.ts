import { createHash } from 'node:crypto';
import { device } from './device';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm: string, bytes: Uint8Array) {
  device.call('digest');
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}
