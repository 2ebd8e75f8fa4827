import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { LOOPBACK_HOST } from './config';

/** Serves `listener` on `host` and `port`, and returns the function that stops the server. */
export async function startHttpServer(
  port: number,
  listener: RequestListener,
  host = LOOPBACK_HOST,
): Promise<() => void> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
