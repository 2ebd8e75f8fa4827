import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { STATE_DIRECTORY } from './paths';

/** Returns the secret `name` of this checkout, generating it on first use. */
export function getSecret(name: string): string {
  const secretPath = path.join(STATE_DIRECTORY, name);
  if (!existsSync(secretPath)) {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}
