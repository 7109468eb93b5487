import type {
  HeadsignGroup,
  ListedDeparture,
} from '@offline-transit/timetable/queries';
import { twoDigits } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { dotted, t } from '@/core/strings';
import { Text } from '@/core/widgets';
import { destinationText, requestText } from '@/core/wording';
import { posterLetters } from '../domain/poster';

/** The signs of one poster. What holds for every time needs none. */
export interface PosterSigns {
  letters: Map<HeadsignGroup, string>;
  approximate: boolean;
  key: string;
}

export function posterSigns(
  groups: readonly HeadsignGroup[],
  departures: readonly ListedDeparture[],
): PosterSigns {
  const letters = posterLetters(groups);
  const used = new Set(departures.map(({ group }) => group));
  const rough = departures.filter((each) => each.approximate).length;
  const approximate = rough < departures.length;
  const requests = new Set(departures.map(({ pickup }) => requestText(pickup)));
  requests.delete(false);
  const sign = (mark: string, meaning: string): string =>
    t('schedule.sign', { mark, meaning });
  const key = dotted(
    ...[...letters].map(
      ([group, letter]) =>
        used.has(group) &&
        sign(letter, t('common.to', { headsign: destinationText(group) })),
    ),
    rough > 0 &&
      (approximate
        ? sign('~', t('schedule.approximate'))
        : t('schedule.approximate')),
    requests.size > 0 && sign('*', [...requests].join(' / ')),
  );
  return { letters, approximate, key };
}

/** "~05*", and the letter of its destination. */
export function minuteWords(
  { approximate, pickup, group }: ListedDeparture,
  minute: number,
  signs: PosterSigns,
  passed: boolean,
): ReactNode {
  const letter = signs.letters.get(group);
  return (
    <>
      {signs.approximate && approximate && '~'}
      {twoDigits(minute)}
      {pickup !== 'regular' && '*'}
      {letter && (
        <Text variant="tag" tone={passed ? 'secondary' : 'link'}>
          {letter}
        </Text>
      )}
    </>
  );
}
