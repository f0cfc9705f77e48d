import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of the test's database, whose connections the test can cut. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;

  const proxy = createServer((socket) => {
    if (isCut) return void socket.destroy();
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cutConnections() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    acceptConnections() {
      isCut = false;
    },
  };
}
