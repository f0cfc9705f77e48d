import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpListener {
  port: number;
  /** Stops accepting connections, and resolves when the active requests have ended. */
  close: () => Promise<void>;
}

export async function listen(
  handler: RequestListener,
  address: { host: string; port: number },
): Promise<HttpListener> {
  const server = createServer(handler).listen(address);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // `close` ends only the connections that are idle at the time of the call.
      const timer = setInterval(() => server.closeIdleConnections(), 50);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
