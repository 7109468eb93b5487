import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** The link between the browser and the backend, which a test can break. */
export async function startNetwork(backendUrl: string) {
  const cuts = new Map<string, number>();
  const link = {
    up: true,
    /** Every request that reached the backend. */
    requests: [] as { url: string; range?: string; status?: number }[],
    /** Closes the socket after so many bytes of the next reply for `path`. */
    cutOnce: (path: string, afterBytes: number) => cuts.set(path, afterBytes),
  };

  const server = createServer((asked, answer) => {
    if (!link.up) return void answer.destroy();
    const { url = '/', method, headers } = asked;
    const cut = cuts.get(url);
    cuts.delete(url);
    request(backendUrl + url, { method, headers }, async (reply) => {
      const status = reply.statusCode;
      link.requests.push({ url, range: headers.range, status });
      answer.writeHead(status!, reply.headers);
      if (cut === undefined) return void reply.pipe(answer);
      answer.write((await buffer(reply)).subarray(0, cut));
      // A browser drops what it has not yet handed to the page.
      setTimeout(() => answer.destroy(), 1000);
    })
      .on('error', () => answer.destroy())
      .end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(link, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}

export type Network = Awaited<ReturnType<typeof startNetwork>>;
