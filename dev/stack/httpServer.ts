import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { LOOPBACK_HOST } from './config';

/** Serves `listener` on a loopback port, and returns the function that stops the server. */
export async function startHttpServer(port: number, listener: RequestListener): Promise<() => void> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
