// Advisories that an agency without GTFS-Realtime types into a JSON file.
import { periodsLeft } from '@offline-transit/timetable/contract';
import type { Timetable } from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { attempt } from 'es-toolkit';
import JSON5 from 'json5';
import type { AlertSource } from '../config/config';
import { checked } from '../config/json-file';
import { sourceLabel } from '../config/source';
import { mapPaced } from '../paced';
import type { Alert } from './alert';
import { matchNames } from './name-match';
import { typedSchema } from './typed-schema';

/** It is parsed in one go, while requests wait. */
const MOST_MEGABYTES = 1;
const HEAD_BYTES = 1024;

export interface AlertReading {
  alerts: Alert[];
  /** What the operator should mend, though the alerts are served. */
  warnings: string[];
}

/** A protobuf may start with "\n[" too, but has small lengths among its bytes. */
export function isTyped(bytes: Uint8Array): boolean {
  const head = new TextDecoder().decode(bytes.subarray(0, HEAD_BYTES));
  return /^\s*[[{/]/.test(head) && !/[\0-\b]/.test(head);
}

function parse(bytes: Uint8Array, label: string): unknown {
  if (bytes.length > MOST_MEGABYTES * 1e6) {
    throw new Error(`${label} is over the limit of ${MOST_MEGABYTES} MB`);
  }
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const [, text] = attempt(() => decoder.decode(bytes));
  if (text === null) throw new Error(`${label} has to be saved as UTF-8`);
  try {
    return JSON5.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(
      /^JSON5: (.*) at (\d+):(\d+)$/,
      'line $2, column $3: $1',
    );
    throw new Error(`${label} is not JSON: ${cause}`);
  }
}

function entryName(index: number, title: unknown): string {
  const quoted = title && typeof title === 'string' ? ` ("${title}")` : '';
  return `advisory ${index + 1}${quoted}`;
}

/** @throws Error naming each entry that is wrong, and the cause. */
export async function readTyped(
  bytes: Uint8Array,
  source: AlertSource,
  timetable: Timetable,
  now: Instant,
): Promise<AlertReading> {
  const label = sourceLabel(source);
  const json = parse(bytes, label) as ({ title?: unknown } | null)[];
  const placeOf = ([index, ...keys]: PropertyKey[]): string =>
    typeof index === 'number'
      ? [
          entryName(index, json[index]?.title),
          ...keys.map((key) =>
            typeof key === 'number' ? ` ${key + 1}` : `, ${String(key)}`,
          ),
        ].join('')
      : '';
  const alerts = checked(json, typedSchema(timetable.zone), label, placeOf);

  const today = timetable.zone.wallTime(now).date;
  const warnings = await mapPaced(
    alerts.entries(),
    async ([index, { title, names, periods }]) => {
      if (periodsLeft(periods, now).length === 0) return [];
      const { doubts } = await matchNames(
        timetable,
        source.feed,
        today,
        names!,
      );
      return doubts.map(
        (doubt) => `${label}: ${entryName(index, title)}: ${doubt}`,
      );
    },
  );
  return { alerts, warnings: warnings.flat() };
}
