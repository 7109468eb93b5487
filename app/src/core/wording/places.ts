import type {
  HeadsignGroup,
  Line,
  Stop,
} from '@offline-transit/timetable/queries';
import { dotted, t } from '@/core/strings';

const COMPASS = {
  short: t('common.compass.short').split(','),
  long: t('common.compass.long').split(','),
};

/** "NE", or "north-east". */
export function compassText(
  bearing: number,
  length: 'short' | 'long' = 'long',
): string {
  return COMPASS[length][Math.round(bearing / 45) % 8]!;
}

/** Metres while a walk is thinkable, then kilometres. */
export function distanceText(metres: number): string {
  if (metres < 10_000) return t('common.metres', { count: Math.round(metres) });
  return t('common.kilometres', { value: Math.round(metres / 1000) });
}

export function withVia(name: string, via: string | null): string {
  return via ? t('common.via', { name, via }) : name;
}

/** A headsign group, or a stop time. */
export type Headed = Pick<HeadsignGroup, 'place' | 'town'> &
  Partial<Pick<HeadsignGroup, 'via' | 'aside'>>;

/** The place that a vehicle goes to, and what is said of it in small text. */
export function destinationParts({
  place,
  via = null,
  town,
  aside,
}: Headed): [place: string, detail: string] {
  return [withVia(place, via), dotted(town, aside)];
}

export function destinationText(group: Headed): string {
  return dotted(...destinationParts(group));
}

/** "Line 1", or a named line's own name. */
export function lineName({ shortName, label }: Line): string {
  return shortName ? t('common.line', { label }) : label;
}

/** A line's long name, unless its label has said it already. */
export function longNameText({
  label,
  longName,
}: Pick<Line, 'label' | 'longName'>): string | null {
  return longName === label ? null : longName;
}

export function platformText({ platform }: Stop): string | null {
  return platform && t('common.platform', { name: platform });
}

/** Where to stand: the platform, else where vehicles head. */
export function sideText(stop: Stop): string | null {
  return (
    platformText(stop) ??
    (stop.heading === null
      ? null
      : t('common.heading', { compass: compassText(stop.heading) }))
  );
}

export function codeText({ code }: { code: string | null }): string | null {
  return code && t('common.stopCode', { code });
}

/** Of a stop or a vehicle. Unknown is nothing. */
export function accessText(wheelchair: boolean | null): string | false {
  return (
    wheelchair !== null &&
    t(wheelchair ? 'common.wheelchair' : 'common.noWheelchair')
  );
}
