import { coverageOf, type Trip } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimetable } from '@/core/database';
import { dotted } from '@/core/strings';
import { dayText } from '@/core/time';
import {
  EditionNote,
  Inline,
  LineChip,
  Text,
  TitleCard,
  ZoneNote,
} from '@/core/widgets';
import { destinationParts, headwayText, vehicleRemarks } from '@/core/wording';
import { AdvisoryLine } from '@/features/advisories';
import { MovedNote } from '../parts/moved-note';
import { TripKey } from './trip-key';

/** Which vehicle this is, and all that qualifies its times. */
export function TripHead({ trip }: { trip: Trip }): ReactNode {
  const { header, zone } = useTimetable();
  const { line, stopTimes } = trip;
  const boarding = stopTimes[trip.boardingIndex]!;
  const { date } = zone.wallTime(boarding.departure);
  const [place, town] = destinationParts(boarding);
  const remarks = vehicleRemarks(
    { tripName: trip.name, wheelchair: trip.wheelchair },
    line,
  );
  const feed = header.feeds[trip.pattern.feed]!;
  return (
    <>
      <TitleCard
        title={place}
        subtitle={
          <Inline gap={6}>
            <LineChip line={line} small />
            <Text variant="caption" style={styles.facts}>
              {dotted(
                town,
                dayText(date),
                headwayText(trip.headway),
                ...remarks.map(({ text }) => text),
              )}
            </Text>
          </Inline>
        }
      />
      <MovedNote at={boarding.departure} />
      <AdvisoryLine
        lines={[line]}
        stations={stopTimes.map(({ stop }) => stop.station)}
        date={date}
      />
      <ZoneNote />
      <EditionNote coverage={coverageOf([feed], trip.serviceDate)} />
      <TripKey trip={trip} />
    </>
  );
}

// They wrap beside a short chip, and move under a long one.
const styles = StyleSheet.create({ facts: { flexGrow: 1, flexBasis: 180 } });
