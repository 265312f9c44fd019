import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';

import {getRequestListener} from '@hono/node-server';

export const LOOPBACK_HOST = '127.0.0.1';

export interface HttpService {
  url: string;
  server: Server;
  close: () => Promise<void>;
}

export function formatLoopbackUrl(port: number, protocol = 'http'): string {
  return `${protocol}://${LOOPBACK_HOST}:${port}`;
}

/** `port` 0 selects a free port. */
export async function serveHttp(
  app: {fetch: Parameters<typeof getRequestListener>[0]},
  port: number,
  host = LOOPBACK_HOST,
): Promise<HttpService> {
  const server = createServer(getRequestListener(app.fetch)).listen(port, host);
  await once(server, 'listening');
  return {
    url: formatLoopbackUrl((server.address() as AddressInfo).port),
    server,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
