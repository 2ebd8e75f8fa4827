import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { waitForUrl } from './backend';
import { getLoopbackUrl, getPortBase, LOOPBACK_HOST, type StackConfig } from './config';
import { MOBILE_DIRECTORY, NODE_BIN_DIRECTORY, PREVIEW_DIRECTORY } from './paths';
import type { ProcessGroup } from './processGroup';

const EXPO_PATH = path.join(NODE_BIN_DIRECTORY, 'expo');
// With the default PORT_BASE, this gives Metro its usual port, 8081.
const METRO_PORT_OFFSET = 81;

export function getMetroPort(): number {
  return getPortBase() + METRO_PORT_OFFSET;
}

/** Returns the address at which a phone reaches this computer: `LAN_HOST`, or else the first external IPv4 address. */
export function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.LAN_HOST || (lanAddress?.address ?? LOOPBACK_HOST);
}

export async function startPreview({ ports }: StackConfig, processGroup: ProcessGroup): Promise<void> {
  processGroup.startProcess('preview', {
    file: EXPO_PATH,
    args: ['start', '--localhost', `--port=${ports.preview}`],
    options: { cwd: PREVIEW_DIRECTORY, env: { EXPO_PUBLIC_API_URL: getLoopbackUrl(ports.api) } },
  });
  await waitForUrl(processGroup, `${getLoopbackUrl(ports.preview)}/status`);
}

/** Metro shows its QR code and accepts key commands only on a terminal, so it gets this one. */
export function startMetro({ ports }: StackConfig, processGroup: ProcessGroup): void {
  const lanHost = getLanHost();
  processGroup.startInteractiveProcess('metro', {
    file: EXPO_PATH,
    args: ['start', `--port=${getMetroPort()}`],
    options: {
      cwd: MOBILE_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: `http://${lanHost}:${ports.api}`, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
    },
  });
}
