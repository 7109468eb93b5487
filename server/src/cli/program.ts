import { LIST, MODES, MOST } from '@offline-transit/timetable/queries';
import { Command, Option } from 'commander';
import { description, version } from '../../../package.json';
import * as values from './values';

const DEFAULT_PORT = 8080;

const gtfs = (): Option =>
  new Option(
    '--gtfs <feed>',
    'a GTFS zip, folder or URL; repeat it for several feeds',
  ).argParser(values.repeated);

const streets = (): Option =>
  new Option(
    '--streets <file>',
    'an OpenStreetMap extract (.osm.pbf) or its URL, for the street map',
  ).argParser(values.text);

const config = (): Option =>
  new Option('--config <file>', 'a JSON file of settings').argParser(
    values.text,
  );

const mode = (...more: string[]): Option =>
  new Option('--mode <mode>', 'the network to look in')
    .choices([...MODES, ...more])
    .makeOptionMandatory();

/** Each command loads its own libraries, and only when it runs. */
export function createProgram(): Command {
  const program = new Command('offline-transit')
    .description(description)
    .version(version)
    .showHelpAfterError('Add --help to see the options.');

  const command = (name: string, summary: string): Command =>
    program
      .command(name)
      .description(summary)
      .option('--json', 'print only JSON on standard output');
  const query = (name: string, summary: string): Command =>
    command(name, summary).requiredOption(
      '--data <dir>',
      'a folder made by build',
      values.text,
    );
  const queryAt = (name: string, summary: string): Command =>
    query(name, summary)
      .requiredOption('--lat <degrees>', 'latitude', values.degrees(90))
      .requiredOption('--lon <degrees>', 'longitude', values.degrees(180));

  command('build', 'compile feeds and publish them into a folder')
    .addOption(gtfs())
    .addOption(streets().conflicts('sample'))
    .option('--no-streets', 'withdraw the published street map')
    .addOption(
      new Option('--sample', 'build the fictional sample metro').conflicts(
        'gtfs',
      ),
    )
    .option('--out <dir>', 'the folder to publish into', values.text)
    .option(
      '--force',
      'publish an update that is held, or the sample over a real metro',
    )
    .addOption(config())
    .action(async (options) => (await import('./build')).build(options));

  command(
    'serve',
    'run the backend and the web app; by default, the sample metro',
  )
    .addOption(gtfs().conflicts('data'))
    .addOption(streets().conflicts('data'))
    .option('--data <dir>', 'serve a folder made by build', values.text)
    .option('--port <n>', '0 takes any free port', values.port, DEFAULT_PORT)
    .option(
      '--host <host>',
      'the address to listen on',
      values.text,
      '127.0.0.1',
    )
    .addOption(config())
    .action(async (options) => (await import('./serve')).serve(options));

  query('departures', "list a stop's departures")
    .requiredOption('--stop <id>', 'a station or one of its stops')
    .requiredOption('--date <date>', 'YYYY-MM-DD', values.date)
    .option(
      '--time <time>',
      'HH:MM; by default the whole service day',
      values.time,
    )
    .action(async (options) =>
      (await import('./departures')).departures(options),
    );

  query('search', 'list the stations that match a name or a code')
    .requiredOption('--text <text>', 'as a rider would type it')
    .addOption(mode())
    .action(async (options) => (await import('./search')).search(options));

  queryAt('nearest', 'list the five nearest stations')
    .addOption(mode())
    .action(async (options) => (await import('./nearest')).nearest(options));

  queryAt('walk', 'find the path on foot to a station or one of its stops')
    .requiredOption('--to <id>', 'a station or one of its stops')
    .action(async (options) => (await import('./walk')).walk(options));

  query('route', 'list up to five trips between two stations')
    .requiredOption('--from <id>', 'any id of the first station')
    .requiredOption('--to <id>', 'any id of the last station')
    .addOption(mode('all'))
    .requiredOption('--date <date>', 'YYYY-MM-DD', values.date)
    .requiredOption('--time <time>', 'HH:MM', values.time)
    .option(
      '--max-changes <n>',
      `up to ${MOST.maxChanges}; staying on board is no change`,
      values.upTo(MOST.maxChanges, 'a whole number'),
      LIST.maxChanges,
    )
    .option(
      '--max-walk <metres>',
      `up to ${MOST.maxWalk}, for each walk at an end or between stops`,
      values.upTo(MOST.maxWalk, 'whole metres'),
      LIST.maxWalk,
    )
    .option('--arrive-by', 'list the latest trips that arrive by --time')
    .action(async (options) => (await import('./route')).route(options));

  return program;
}
