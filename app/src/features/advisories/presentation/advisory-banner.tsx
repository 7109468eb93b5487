import type { Line } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { AdvisoryLine } from './advisory-line';

export function AdvisoryBanner(props: {
  line: Line;
  date: IsoDate;
}): ReactNode {
  return <AdvisoryLine lines={[props.line]} date={props.date} />;
}
