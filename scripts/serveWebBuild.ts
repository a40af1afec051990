import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves the output of `npm run build:web` on a free loopback port. */
export async function serveWebBuild() {
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { baseURL: `http://127.0.0.1:${port}`, closeServer: () => void server.close() };
}
