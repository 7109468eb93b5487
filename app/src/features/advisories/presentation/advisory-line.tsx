import type { Line, Station } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { sortBy } from 'es-toolkit/array/sortBy';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimetable, useTimetableQuery } from '@/core/database';
import { links } from '@/core/links';
import { spoken, t } from '@/core/strings';
import { TOUCH_TARGET, useColors, useTextScale } from '@/core/theme';
import { useNow, useTimeFormatter } from '@/core/time';
import { Tap, Text } from '@/core/widgets';
import { REACHES, concernsOf } from '../domain/concerns';
import { advisoriesOn } from '../domain/selection';
import { concernText } from './advisory-words';
import { useAdvisoryList } from './use-advisories';

/** As many as fit in a touch target at the normal size. */
const MOST_TEXT_LINES = 2;

interface AdvisoryLineProps {
  lines: readonly Line[];
  /** The screen's own station, or those that its line or trip calls at. */
  stations?: readonly Station[];
  /** The date that the screen shows. */
  date: IsoDate;
  /** Leaves out those that are only about other stops of the lines. */
  hereOnly?: boolean;
}

/** The closest advisory in force that day, which opens them all; or nothing. */
export function AdvisoryLine({
  lines,
  stations = [],
  date,
  hereOnly,
}: AdvisoryLineProps): ReactNode {
  const { advisories = [], etag } = useAdvisoryList() ?? {};
  const timetable = useTimetable();
  const format = useTimeFormatter();
  const now = useNow();
  const { warning } = useColors();
  const largeText = useTextScale() > 1;
  const { data: concerns } = useTimetableQuery(
    [
      'advisory concerns',
      etag ?? advisories,
      lines.map(({ id }) => id),
      stations.map(({ id }) => id),
    ],
    (open) => concernsOf(open, advisories, { lines, stations }),
  );
  const shown = sortBy(advisoriesOn(timetable, concerns ?? [], date, now), [
    ({ reach }) => REACHES.indexOf(reach),
  ]).filter(({ reach }) => !hereOnly || reach !== 'elsewhere');
  if (!shown[0]) return null;

  const count = t('advisories.count', { count: shown.length });
  const text = concernText(format, shown[0], stations.length);
  const first = shown.map(({ advisory }) => advisory.id).join('\n');
  return (
    <Tap
      testID="advisory-line"
      aria-label={spoken(count, text)}
      onPress={() => router.push(links.advisories(first))}
      style={styles.line}
    >
      <TriangleAlert size={15} color={warning} />
      <Text
        variant="caption"
        tone="warning"
        numberOfLines={largeText ? undefined : MOST_TEXT_LINES}
        style={styles.words}
      >
        {shown.length > 1 && (
          <Text variant="tag" tone="warning">{`${count}: `}</Text>
        )}
        {text}
      </Text>
      <ChevronRight size={15} color={warning} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  words: { flex: 1 },
});
