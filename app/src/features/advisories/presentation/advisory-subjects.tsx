import type { Advisory } from '@offline-transit/timetable/contract';
import type { ReactNode } from 'react';
import { useTimetable, useTimetableQuery } from '@/core/database';
import { dotted, t } from '@/core/strings';
import { LineChips, Text } from '@/core/widgets';
import { absentLines, namedLines, namedStations } from '../domain/subjects';

/** The lines and the stations that an advisory names. */
export function AdvisorySubjects({
  advisory,
}: {
  advisory: Advisory;
}): ReactNode {
  const timetable = useTimetable();
  const lines = namedLines(timetable, advisory);
  const { data, isPlaceholderData } = useTimetableQuery(
    ['advisory stations', advisory.subjects, advisory.fetchedAt],
    (open) => namedStations(open, advisory),
  );
  // The backend's names stand in meanwhile. A recycled card's old ones must not.
  const stations =
    (!isPlaceholderData && data) ||
    advisory.subjects.flatMap(({ station }) => station ?? []);
  const names = new Set([
    ...absentLines(timetable, advisory).map((label) =>
      t('common.line', { label }),
    ),
    ...stations.map(({ name }) => name),
  ]);
  return (
    <>
      <LineChips lines={lines} most={lines.length} />
      {names.size > 0 && <Text variant="label">{dotted(...names)}</Text>}
    </>
  );
}
