import { textOn } from '@offline-transit/timetable/drawing';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken, t } from '@/core/strings';
import {
  LARGE_TEXT_SCALE,
  TIME_FILLS,
  TOUCH_TARGET,
  space,
  timeStep,
  useColors,
  useTextScale,
} from '@/core/theme';
import { durationText, spokenDuration } from '@/core/time';
import {
  Chevron,
  LineChips,
  Note,
  Tap,
  Text,
  chipsFitting,
} from '@/core/widgets';
import { compassText, distanceText, lineName } from '@/core/wording';
import type { NearestStation } from '../domain/nearest-stations';

const BADGE = 24;
/** The letters that fit beside a name. */
const CHIPS_ROOM = 18;

/** A station's number, name and distance. Folded, it also gives its lines. */
export function RowHead({
  rank,
  nearby: { station, stopCalls, distanceM, walkMin, bearing },
  unfolded,
  roomy,
  warning,
  onPress,
}: {
  rank: number;
  nearby: NearestStation;
  unfolded: boolean;
  roomy: boolean;
  warning?: string;
  onPress(): void;
}): ReactNode {
  const { timeScale } = useColors();
  const textScale = useTextScale();
  const step = timeStep('walk', walkMin);
  const { lines } = stopCalls;
  const size = BADGE * textScale;
  // Large text is never cut, and has the distance under the name.
  const large = textScale > LARGE_TEXT_SCALE;
  const note = !!warning && (
    <Note
      icon={TriangleAlert}
      tone="warning"
      text={warning}
      numberOfLines={large ? undefined : unfolded ? 2 : 1}
    />
  );
  return (
    <Tap
      aria-expanded={unfolded}
      aria-label={spoken(
        station.name,
        distanceText(distanceM),
        t('nearest.walkTime', { duration: spokenDuration(walkMin) }),
        t('nearest.lies', { compass: compassText(bearing) }),
        warning,
        ...(unfolded ? [] : lines.map(lineName)),
      )}
      onPress={onPress}
      style={[
        styles.head,
        (roomy || large) && styles.airy,
        large && styles.tall,
      ]}
    >
      <View
        style={[
          styles.badge,
          { width: size, height: size, backgroundColor: TIME_FILLS[step] },
        ]}
      >
        <Text variant="label" style={{ color: textOn(TIME_FILLS[step]) }}>
          {rank}
        </Text>
      </View>
      <View style={large ? styles.fill : styles.beside}>
        <View style={!large && styles.fill}>
          <View style={styles.wrapping}>
            <Text
              variant={unfolded ? 'heading' : 'label'}
              numberOfLines={unfolded || large ? undefined : 1}
              style={styles.name}
            >
              {station.name}
            </Text>
            {!unfolded && (
              <LineChips lines={lines} most={chipsFitting(lines, CHIPS_ROOM)} />
            )}
          </View>
          {!large && note}
        </View>
        <View style={large ? styles.wrapping : styles.distance}>
          <Text variant="label" tabular>
            {distanceText(distanceM)}
          </Text>
          <Text variant="caption" tabular style={{ color: timeScale[step] }}>
            {t('nearest.walkTime', { duration: durationText(walkMin) })}
          </Text>
        </View>
        {large && note}
      </View>
      {unfolded && <Chevron />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TOUCH_TARGET,
    paddingVertical: 3,
  },
  airy: { paddingVertical: 10 },
  tall: { alignItems: 'flex-start' },
  badge: { borderRadius: 99, alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  beside: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  name: { maxWidth: '100%' },
  distance: { alignItems: 'flex-end' },
});
