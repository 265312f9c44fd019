import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo, Socket} from 'node:net';

import {getRequestListener} from '@hono/node-server';

export const LOOPBACK_HOST = '127.0.0.1';

interface HttpService {
  url: string;
  server: Server;
  close: () => Promise<void>;
}

export function formatLoopbackUrl(port: number, protocol = 'http'): string {
  return `${protocol}://${LOOPBACK_HOST}:${port}`;
}

/** `port` 0 selects a free port. */
export async function serveRequests(
  listener: RequestListener,
  port: number,
  host = LOOPBACK_HOST,
): Promise<HttpService> {
  // server.closeAllConnections() would leave WebSocket connections open.
  const sockets = new Set<Socket>();
  const server = createServer(listener).on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
  });
  await once(server.listen(port, host), 'listening');
  return {
    url: formatLoopbackUrl((server.address() as AddressInfo).port),
    server,
    close: async () => {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

export function serveHonoApp(
  app: {fetch: Parameters<typeof getRequestListener>[0]},
  port: number,
  host?: string,
): Promise<HttpService> {
  return serveRequests(getRequestListener(app.fetch), port, host);
}
