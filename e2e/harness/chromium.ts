import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

// No host name resolves, so neither the app nor the browser can reach beyond this computer.
export const CHROMIUM_ARGUMENTS = ['--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
}
