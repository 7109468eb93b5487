import type { Journey, Mode } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MapLayout } from '@/core/map';
import { dotted, t } from '@/core/strings';
import { space, useCramped } from '@/core/theme';
import {
  dayText,
  durationText,
  minutesBetween,
  useTimeFormatter,
} from '@/core/time';
import { Inline, Tag, TitleCard, ZoneNote } from '@/core/widgets';
import { JourneyAlarm } from '@/features/alarms';
import { JourneyMap, JourneyStops, cautions } from '@/features/journeys';
import { JourneyAdvisory } from './advised-journey';

const MAP_SHARE = 0.3;

interface ChosenJourneyProps {
  journey: Journey;
  mode: Mode;
  star: ReactNode;
  onBack(): void;
}

/** One journey on the map, in place of the search. */
export function ChosenJourney({
  journey,
  mode,
  star,
  onBack,
}: ChosenJourneyProps): ReactNode {
  const format = useTimeFormatter();
  const cramped = useCramped();
  const { legs, departure, arrival } = journey;
  const { date } = format.zone.wallTime(departure);
  const notes = cautions(journey);
  const title = (
    <TitleCard
      title={t('journeys.span', {
        departure: format.time(departure),
        arrival: format.time(arrival),
      })}
      subtitle={dotted(
        dayText(date),
        durationText(minutesBetween(departure, arrival)),
        format.repetition(departure),
      )}
      onBack={onBack}
      action={star}
    />
  );
  return (
    <MapLayout
      mapShare={MAP_SHARE}
      map={<JourneyMap journey={journey} mode={mode} />}
      title={!cramped && title}
      onBack={onBack}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.head}>
          {cramped && title}
          <JourneyAdvisory journey={journey} />
          <JourneyAlarm journey={journey} leg={legs.length - 1} />
          <ZoneNote />
          {notes[0] && (
            <Inline gap={space.xs}>
              {notes.map((remark) => (
                <Tag key={remark.text} {...remark} />
              ))}
            </Inline>
          )}
        </View>
        <JourneyStops
          journey={journey}
          atChange={(leg) => <JourneyAlarm journey={journey} leg={leg} />}
        />
      </ScrollView>
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.m, gap: space.s },
  head: { paddingHorizontal: space.m, gap: space.s },
});
