import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { readConfig } from '../../src/config/read-config';
import { checkVariables, readSource } from '../../src/config/source';
import { publisher } from '../http/loopback';
import { writeFolder } from '../support/feed';

const headers = { 'X-Api-Key': '${TRANSIT_KEY}' };

const read = async (source) =>
  String(await buffer(readSource(source, { megabytes: 1, seconds: 30 })));

const configOf = (settings) =>
  readConfig(
    join(writeFolder({ 'metro.json': JSON.stringify(settings) }), 'metro.json'),
  );

/** Redirects to `?to=`, and otherwise answers. It notes each request's key. */
const relay = (seen: unknown[], status = 302) =>
  publisher(({ url, headers }, response) => {
    seen.push(headers['x-api-key']);
    const location = new URL(url, 'http://host').searchParams.get('to');
    if (location) response.writeHead(status, { location });
    response.end('done');
  });

const via = (...hops: string[]) =>
  hops.reduceRight((to, hop) => `${hop}/?to=${encodeURIComponent(to)}`);

beforeEach(() => (process.env.TRANSIT_KEY = 'secret'));
afterEach(() => {
  delete process.env.TRANSIT_KEY;
  jest.restoreAllMocks();
});

describe('a variable', () => {
  test.each(['se$&cret', 'se$&cret\n', ' se$&cret \r\n', '\uFEFFse$&cret'])(
    'saved as %j fills a header and a URL',
    async (saved) => {
      process.env.TRANSIT_KEY = saved;
      const url = await publisher(({ url, headers }, response) =>
        response.end(`${url} ${headers.authorization}`),
      );
      expect(
        await read({
          source: `${url}/?$top=1&key=\${TRANSIT_KEY}`,
          headers: { authorization: 'Bearer ${TRANSIT_KEY}' },
        }),
      ).toBe('/?$top=1&key=se$&cret Bearer se$&cret');
    },
  );

  test.each([
    [undefined, 'is empty or not set'],
    [' \n', 'is empty or not set'],
    ['sec\nret', 'holds a line break'],
    ['secret\u200B', 'holds a line break, or another character'],
    ['“secret”', 'holds a line break, or another character'],
  ])('saved as %j is refused by its name alone', async (saved, cause) => {
    if (saved) process.env.TRANSIT_KEY = saved;
    else delete process.env.TRANSIT_KEY;
    const seen = [];
    const source = { source: await relay(seen), headers };
    const { message } = await read(source).catch((error) => error);
    expect(message).toContain(`variable TRANSIT_KEY ${cause}`);
    expect(message).not.toMatch(/sec|ret/);
    expect(() => checkVariables([source])).toThrow(message);
    expect(seen).toEqual([]);
  });

  test('means nothing in a path', async () => {
    const source = join(writeFolder({ '${UNSET}': 'text' }), '${UNSET}');
    checkVariables([{ source, headers: { key: '${UNSET}' } }]);
    expect(await read(source)).toBe('text');
  });
});

describe('the config', () => {
  test('takes headers for every source, and reads no variable', async () => {
    const entry = { source: 'https://transit.example/${UNSET}', headers };
    const settings = {
      feeds: [entry],
      alerts: [entry],
      streets: entry,
      places: entry,
      maps: { rail: entry },
    };
    expect(await configOf(settings)).toEqual(settings);
  });

  test.each([
    [{ key: 'secret\nsecret' }, 'headers.key: Expected one line'],
    [{ key: 'secret€' }, 'headers.key: Expected one line'],
    [{ key: '${secret-1}' }, 'headers.key: Write a variable as ${NAME}'],
    [{ key: '' }, 'headers.key: Expected some text'],
    [{ 'key: secret': '' }, "headers: A header's name cannot"],
    [['key: secret'], 'headers: Expected { "name": "value" }'],
  ])('refuses the headers %j without their text', async (wrong, cause) => {
    const alerts = { source: 'https://transit.example', headers: wrong };
    const { message } = await configOf({ alerts }).catch((error) => error);
    expect(message).toContain(`alerts.0.${cause}`);
    expect(message).not.toContain('secret');
  });
});

describe('after a redirect, a header', () => {
  test.each([301, 302, 303, 307, 308])(
    'is kept within its origin, and gone for good beyond it (%i)',
    async (status) => {
      const seen = [];
      const [own, other] = [await relay(seen, status), await relay(seen)];
      const source = via(own, '', other, own, own);
      expect(await read({ source, headers })).toBe('done');
      expect(seen).toEqual(['secret', 'secret', ...Array(3).fill(undefined)]);
    },
  );

  test('is not sent in the clear to its own host', async () => {
    const fetched = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValueOnce(Response.redirect('http://127.0.0.1/', 302))
      .mockResolvedValueOnce(new Response('', { status: 401 }));
    await expect(
      read({ source: 'https://127.0.0.1/', headers }),
    ).rejects.toThrow('401 after a redirect to another origin');
    expect(fetched.mock.calls.map(([, init]) => init.headers)).toEqual([
      { 'X-Api-Key': 'secret' },
      {},
    ]);
  });

  test.each([
    ['/secret', 'redirects more than 20 times'],
    ['http://user:secret@127.0.0.1/', 'an address that cannot be used'],
    ['data:,secret', 'an address that cannot be used'],
    ['http://[secret', 'an address that cannot be used'],
  ])('to %s is in no message', async (location, cause) => {
    const source = await publisher((_, response) =>
      response.writeHead(302, { location }).end(),
    );
    const { message } = await read({ source, headers }).catch((error) => error);
    expect(message).toContain(cause);
    expect(message).not.toContain('secret');
  });
});

test('a redirect to a name in UTF-8 is followed', async () => {
  const location = Buffer.from('/rēzekne.zip').toString('latin1');
  const source = await publisher(({ url }, response) =>
    response
      .writeHead(url === '/' ? 302 : 200, { location })
      .end(Buffer.from(url)),
  );
  expect(decodeURI(await read(source))).toBe('/rēzekne.zip');
});
