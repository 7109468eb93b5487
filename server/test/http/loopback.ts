import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startServer, type ServerOptions } from '../../src/http/start-server';

const closers: (() => unknown)[] = [];

afterEach(() => Promise.all(closers.splice(0).map((close) => close())));

/** The backend's address, until the test ends. */
export async function backend(options: ServerOptions) {
  const { url, close } = await startServer(options);
  closers.push(close);
  return url;
}

/** The address of a stand-in for a publisher, until the test ends. */
export async function publisher(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  closers.push(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function getJson(url: string) {
  return JSON.parse(await (await fetch(url)).text());
}

export async function bytesOf(response: Response) {
  return Buffer.from(await response.arrayBuffer());
}
