import {
  coverageOf,
  feedsOf,
  unusualDay,
} from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useNow, useToday } from '@/core/time';
import {
  Button,
  EditionNote,
  Inline,
  NextDepartures,
  Text,
  UnusualNote,
  ZoneNote,
} from '@/core/widgets';
import { AdvisoryLine } from '@/features/advisories';
import type { LinkedStop } from '@/features/schedule';

/** The next departures under their caveats, and the way to all the others. */
export function StationDepartures({
  stopCalls,
  mode,
}: Omit<LinkedStop, 'id'>): ReactNode {
  const { station, lines } = stopCalls;
  const today = useToday();
  const { coverage, unusual } = useMemo(() => {
    const coverage = coverageOf(feedsOf(stopCalls), today);
    const unusual = coverage.covered && unusualDay(stopCalls, today);
    return { coverage, unusual };
  }, [stopCalls, today]);
  const open = (): void => router.push(links.schedule(station.id, { mode }));
  return (
    <View style={styles.parts}>
      <Inline style={styles.head}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('stations.next')}
        </Text>
        <Button
          small
          kind="primary"
          icon={Clock}
          label={t('stations.schedule')}
          onPress={open}
        />
      </Inline>
      <ZoneNote />
      <EditionNote coverage={coverage} />
      <UnusualNote unusual={unusual} date={today} />
      <AdvisoryLine lines={lines} stations={[station]} date={today} />
      <NextDepartures stopCalls={stopCalls} now={useNow()} onPress={open} />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.s },
  head: { justifyContent: 'space-between' },
});
