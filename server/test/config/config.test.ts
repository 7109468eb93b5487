import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { readConfig } from '../../src/config/read-config';
import { readSource } from '../../src/config/source';
import { publisher } from '../http/loopback';
import { writeFolder } from '../support/feed';

const saved = (text: string) =>
  join(writeFolder({ 'metro.json': text }), 'metro.json');

describe('the config', () => {
  test('takes paths from its own folder, after a byte order mark', async () => {
    const settings = {
      feeds: [
        'bus.zip',
        { id: 'rail', source: 'https://transit.example/a.zip' },
      ],
      alerts: 'live/alerts.pb',
      maps: { rail: 'rail.png' },
      modes: { 'type:715': 'rail' },
      out: '../public',
      places: 'places.geojson',
    };
    const file = saved(`\uFEFF${JSON.stringify(settings)}\r\n`);
    const beside = (path: string) => join(file, '..', path);
    expect(await readConfig(file)).toEqual({
      feeds: [{ source: beside('bus.zip') }, settings.feeds[1]],
      alerts: [{ source: beside('live/alerts.pb') }],
      maps: { rail: { source: beside('rail.png') } },
      modes: settings.modes,
      out: beside('../public'),
      places: { source: beside('places.geojson') },
    });
  });

  test("takes a list of a feed's editions", async () => {
    const url = 'https://transit.example/april.zip';
    const file = saved(
      JSON.stringify({ feeds: { source: ['march.zip', url] } }),
    );
    expect(await readConfig(file)).toEqual({
      feeds: [{ source: [join(file, '../march.zip'), url] }],
    });
  });

  test('takes a credit for places', async () => {
    const places = { source: 'https://transit.example/a', credit: '© Us' };
    const file = saved(JSON.stringify({ places }));
    expect(await readConfig(file)).toEqual({ places });
  });

  test.each([
    ['{"feed": []}', /metro\.json: .*"feed"/],
    ['{"feeds": [{"source": "a", "idd": "b"}]}', /feeds\.0: .*"idd"/],
    ['{"feeds": []}', /feeds: Expected at least one/],
    ['{"maps": {"tram": "a.png"}}', /maps.*tram/],
    ['{"modes": {"1": "train"}}', /modes\.1: .*"rail"/],
    ['{"website": "javascript:go()"}', /website: Expected an http/],
    ['{"feeds": [{"source": []}]}', /feeds\.0\.source: Expected at least one/],
    ['{"feeds": ["https://a.example/secret",]}', /Unexpected token '\]'$/],
    ['{"streets": true}', /streets: Expected a path, a URL/],
    ['{"name": "A",}', /metro\.json is not UTF-8 JSON/],
  ])('refuses %s', async (text, message) => {
    await expect(readConfig(saved(text))).rejects.toThrow(message);
  });
});

describe('a source', () => {
  const read = (source: string, seconds = 30) =>
    buffer(readSource(source, { megabytes: 1, seconds }));

  test('that is missing says so', async () => {
    await expect(read('/no/such.pb')).rejects.toThrow(
      'Cannot read /no/such.pb: there is no such file',
    );
  });

  test('that is refused is named without its key', async () => {
    const url = await publisher((_, response) => response.writeHead(403).end());
    await expect(read(`${url}/secret?key=secret`)).rejects.toThrow(
      `Cannot read ${new URL(url).host}: the server answered 403`,
    );
  });

  test('that stalls is given up', async () => {
    const url = await publisher((_, response) => response.write('a'));
    await expect(read(url, 0.2)).rejects.toThrow('took more than 0.2 s');
  });

  test('that is too large is refused', async () => {
    const url = await publisher((_, response) =>
      response.end(Buffer.alloc(1_000_001)),
    );
    await expect(read(url)).rejects.toThrow('over the limit of 1 MB');
  });

  test('that is cut off is not taken for whole', async () => {
    const url = await publisher((_, response) =>
      response
        .writeHead(200, { 'content-length': 9 })
        .write('a', () => response.destroy()),
    );
    await expect(read(url)).rejects.toThrow('Cannot read');
  });
});
