import type { Journey, Mode } from '@offline-transit/timetable/queries';
import { router, useFocusEffect } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';
import { links } from '@/core/links';
import { MapLayout } from '@/core/map';
import { dotted, t } from '@/core/strings';
import { space, useCramped } from '@/core/theme';
import {
  dayText,
  durationText,
  minutesBetween,
  useTimeFormatter,
} from '@/core/time';
import { Button, ZoneNote, TitleCard } from '@/core/widgets';
import { JourneyLegs, JourneyMap } from '@/features/journeys';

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
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const presses = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => presses.remove();
    }, [onBack]),
  );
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
      map={<JourneyMap journey={journey} mode={mode} />}
      title={!cramped && title}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {cramped && title}
        <Button
          kind="primary"
          icon={AlarmClock}
          label={t('journeys.setAlarm')}
          onPress={() => router.push(links.alarm(legs.at(-1)!))}
        />
        <ZoneNote />
        <JourneyLegs journey={journey} date={date} />
      </ScrollView>
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.m, paddingTop: 0, gap: space.s },
});
