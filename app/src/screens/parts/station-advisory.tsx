import type { StopCalls } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { useToday } from '@/core/time';
import { AdvisoryLine } from '@/features/advisories';

/** For a station in a list: today's advisories about it or its whole lines. */
export function StationAdvisory({
  stopCalls: { station, lines },
}: {
  stopCalls: StopCalls;
}): ReactNode {
  return (
    <AdvisoryLine
      hereOnly
      lines={lines}
      stations={[station]}
      date={useToday()}
    />
  );
}
