import type { IsoDate, Journey, Mode } from '@offline-transit/timetable';
import { router, useFocusEffect } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';
import { MapLayout } from '@/core/map';
import { dotted, t } from '@/core/strings';
import { space } from '@/core/theme';
import {
  dayText,
  durationText,
  minutesBetween,
  useClockFace,
} from '@/core/time';
import { Button, OutdatedBanner, TitleCard, ZoneNote } from '@/core/widgets';
import { JourneyLegs, JourneyMap, spanText } from '@/features/journeys';
import { alarmLink } from '../alarm-setup/alarm-link';

interface ChosenJourneyProps {
  journey: Journey;
  mode: Mode;
  date: IsoDate;
  star: ReactNode;
  onBack(): void;
}

/** One journey on the map, in place of the search. */
export function ChosenJourney({
  journey,
  mode,
  date,
  star,
  onBack,
}: ChosenJourneyProps): ReactNode {
  const face = useClockFace();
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
  return (
    <MapLayout
      header={
        <TitleCard
          title={spanText(face, date, journey)}
          subtitle={dotted(
            dayText(date),
            durationText(minutesBetween(journey.departure, journey.arrival)),
          )}
          onBack={onBack}
          action={star}
        />
      }
      map={<JourneyMap journey={journey} mode={mode} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Button
          kind="primary"
          icon={AlarmClock}
          label={t('journeys.setAlarm')}
          onPress={() => router.push(alarmLink(journey.legs.at(-1)!))}
        />
        <OutdatedBanner />
        <ZoneNote />
        <JourneyLegs journey={journey} date={date} />
      </ScrollView>
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.m, gap: space.s },
});
