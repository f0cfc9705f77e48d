import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Above the 60 s after which common reverse proxies drop an idle connection, so they end it first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Below the 30 s that common process managers wait before they kill the process. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface HttpListener {
  port: number;
  /** Stops accepting connections, and waits up to `shutdownTimeoutMs` for the active requests. */
  close: () => Promise<void>;
}

export async function startHttpListener(
  handler: RequestListener,
  address: { host: string; port: number },
  shutdownTimeoutMs = SHUTDOWN_TIMEOUT_MS,
): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handler).listen(address);
  let activeRequestCount = 0;
  server.on('request', (_request, response) => {
    activeRequestCount += 1;
    response.once('close', () => (activeRequestCount -= 1));
  });

  /** `closeIdleConnections` spares a connection that has not sent its first request. */
  function closeUnusedConnections(): void {
    if (activeRequestCount === 0) server.closeAllConnections();
    else server.closeIdleConnections();
  }

  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // `close` ends only the connections that are idle at the time of the call.
      const idleTimer = setInterval(closeUnusedConnections, 50);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), shutdownTimeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
