import type { Point } from '@offline-transit/timetable/geo';
import { wholeTables } from '@offline-transit/timetable/queries';
import { attempt } from 'es-toolkit';
import type { Config } from '../config/config';
import { openScheduleFile, openStreetsFile } from '../release/open-schedule';
import {
  readStreetFile,
  type Schedule,
  type StreetFile,
} from '../release/release';
import { isWithin } from '../streets/coverage';
import { compileExtract } from './compile-extract';
import type { Workplace } from './scratch';

export interface StreetsOutcome {
  /** `kept`: there was no extract, and the published street map stays. */
  status: 'published' | 'unchanged' | 'kept';
  meta: StreetFile['meta'];
}

interface StreetsUpdate {
  file: StreetFile | null;
  outcome: StreetsOutcome | null;
  /** False where the folder's street map is to stay just as it is. */
  changed: boolean;
}

async function stopsIn({ bytes }: Schedule): Promise<Point[]> {
  const { timetable, close } = await openScheduleFile(bytes);
  const { stop } = await wholeTables(timetable).finally(close);
  return stop
    .filter(({ placed }) => placed)
    .map(({ lat, lon }) => ({ lat, lon }));
}

/** Why a published street map cannot go with a schedule, if anything speaks against it. */
async function objectionTo(
  file: StreetFile,
  schedule: Schedule,
): Promise<string | undefined> {
  if (file.meta.sample) return 'it is the fictional sample’s';
  const opened = await openStreetsFile(file.bytes).catch(() => undefined);
  if (!opened) return 'this release cannot read it';
  opened.close();
  const stops = await stopsIn(schedule);
  const covers = stops.some((stop) => isWithin(opened.streets.bounds, stop));
  return covers ? undefined : 'it is of another city';
}

/**
 * The street map to publish with a schedule: the extract's, else the published
 * one while it still fits. Riders lose none without a warning.
 *
 * @param onError Takes the extract's error in place of a throw. All is then as
 * without an extract.
 */
export async function updateStreets(
  workplace: Workplace,
  schedule: Schedule,
  { streets: source, force }: Config & { force?: boolean },
  onError?: (error: Error) => void,
): Promise<StreetsUpdate> {
  const [damage, published] = attempt(() => readStreetFile(workplace.out));
  const none = { file: null, outcome: null, changed: !!damage || !!published };

  async function withoutExtract(): Promise<StreetsUpdate> {
    const objection = published
      ? await objectionTo(published, schedule)
      : damage && 'it is damaged';
    if (objection) {
      workplace.log(
        `Warning: the published street map cannot stay, since ${objection}. Give --streets to publish one.`,
      );
    }
    if (objection || !published) return none;
    const outcome = { status: 'kept', meta: published.meta } as const;
    return { file: published, outcome, changed: false };
  }

  if (source === false) return none;
  if (source === undefined) return withoutExtract();
  try {
    const file = await compileExtract(workplace, {
      source,
      stops: await stopsIn(schedule),
      sample: schedule.meta.sample,
      published: force ? null : published,
    });
    const status =
      file.sha256 === published?.sha256 ? 'unchanged' : 'published';
    const outcome = { status, meta: file.meta } as const;
    return { file, outcome, changed: file !== published };
  } catch (error) {
    if (!onError) throw error;
    onError(error as Error);
    return withoutExtract();
  }
}
