import { uniq } from 'es-toolkit';
import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import { joinedBy } from '../compile/order';
import type { Match } from './selector-match';

const { Effect } = realtime.Alert;

const EFFECTS = new Map<number | undefined, string>([
  [Effect.NO_SERVICE, 'No service'],
  [Effect.REDUCED_SERVICE, 'Reduced service'],
  [Effect.SIGNIFICANT_DELAYS, 'Significant delays'],
  [Effect.DETOUR, 'Detour'],
  [Effect.ADDITIONAL_SERVICE, 'Additional service'],
  [Effect.MODIFIED_SERVICE, 'Changed service'],
  [Effect.STOP_MOVED, 'Stop moved'],
  [Effect.ACCESSIBILITY_ISSUE, 'Accessibility problem'],
]);

const MOST_NAMES = 4;
const LIST = new Intl.ListFormat('en-GB');

/**
 * The title of an alert without text. It claims no more than the alert does: a
 * closed stop is "No service on line 4 at Mill St", and not on the whole line.
 */
export function effectTitle(
  effect: number | undefined,
  matches: readonly Match[],
): string {
  // Each service has its own stops, and those with the same share a phrase.
  const services = joinedBy(matches, (match) => serviceText([match]));
  const phrases = joinedBy(services, (own) => [
    stopsText(own),
    !!own[0]!.selector.someTrips,
    namesText(own) === '',
  ])
    .map((group) => group.flat())
    .map((group) => words(serviceText(group), stopsText(group)))
    .filter(Boolean);
  return words(EFFECTS.get(effect) ?? 'Service notice', listText(phrases));
}

function serviceText(matches: Match[]): string {
  const names = namesText(matches);
  return matches[0]!.selector.someTrips
    ? words('on some trips', names && `of ${names}`)
    : names && `on ${names}`;
}

function namesText(matches: Match[]): string {
  const isAgency = ({ subject }: Match): boolean =>
    !!subject.agencyName && subject.routeType === undefined;
  const lines = matches.flatMap((each) => (isAgency(each) ? [] : each.lines));
  const unknown = matches.filter((each) => each.lines.length === 0);
  const ids = (key: 'routeId' | 'agencyId' | 'routeType'): Name[] =>
    unknown.map(({ selector }) => selector[key]?.toString());
  return listText([
    ...matches.filter(isAgency).map(({ subject }) => subject.agencyName),
    counted(
      'line',
      lines.map(({ shortName }) => shortName),
    ),
    ...lines.map(({ shortName, longName }) => (shortName ? '' : longName)),
    counted('route ID', ids('routeId')),
    counted('agency ID', ids('agencyId')),
    counted('route type', ids('routeType')),
  ]);
}

function stopsText(matches: Match[]): string {
  const unknown = matches.filter(({ subject }) => !subject.station);
  const names = listText([
    ...matches.map(({ subject }) => subject.station?.name),
    counted(
      'stop ID',
      unknown.map(({ selector }) => selector.stopId),
    ),
  ]);
  return names && `at ${names}`;
}

type Name = string | undefined;

const distinct = (names: Name[]): string[] =>
  uniq(names.flatMap((name) => name || []));

const words = (...parts: string[]): string => parts.filter(Boolean).join(' ');

/** "line 4", "lines 4 and 5", or nothing. */
function counted(noun: string, names: Name[]): string {
  const { length } = distinct(names);
  return length ? `${noun}${length > 1 ? 's' : ''} ${listText(names)}` : '';
}

function listText(names: Name[]): string {
  const all = distinct(names);
  if (all.length <= MOST_NAMES) return LIST.format(all);
  const shown = all.slice(0, MOST_NAMES - 1);
  return LIST.format([...shown, `${all.length - shown.length} more`]);
}
