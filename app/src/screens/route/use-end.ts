import {
  findStation,
  type Mode,
  type Station,
} from '@offline-transit/timetable/queries';
import type { TimetableQuery } from '@/core/database';
import { sameStation } from '@/core/domain';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';

/** The station that the link gives as From or To. */
export function useEnd(
  end: 'from' | 'to',
  mode: Mode | 'all',
): TimetableQuery<Station> {
  const id = useLinkParams()[end];
  return useLinkedQuery<Station>(['end'], {
    ids: { [end]: id },
    find: async (timetable) => (id ? findStation(timetable, id) : undefined),
    rematch: (timetable, station) => sameStation(timetable, station, mode),
    idsOf: (station) => ({ [end]: station.id }),
  });
}
