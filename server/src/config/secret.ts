import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import stableStringify from 'safe-stable-stringify';
import { settings } from './settings';

/** A KeyObject, because jsonwebtoken verifies some 40 times faster with one than with a string. */
export let secret: KeyObject;

function generatedSecret(): string {
  const file = path.join(settings.DATA_DIR, 'secret');
  // Appending, and using only the first line, lets two servers that start together agree.
  const append = (text: string): void => writeFileSync(file, text, { flag: 'a', mode: 0o600 });
  const firstLine = (): string => readFileSync(file, 'utf8').replace(/\n.*/s, '');
  append('');
  if (firstLine() === '') append(`${randomBytes(32).toString('hex')}\n`);
  return firstLine();
}

export function loadSecret(): void {
  secret = createSecretKey(settings.SESSION_SECRET ?? generatedSecret(), 'utf8');
}

/** A hash that cannot be made, or searched by guessing, without the secret. Key order is ignored. */
export function keyedHash(purpose: string, ...parts: unknown[]): Buffer {
  return createHmac('sha256', secret)
    .update(stableStringify([purpose, ...parts]))
    .digest();
}
