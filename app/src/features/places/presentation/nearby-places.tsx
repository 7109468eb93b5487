import type { Point } from '@offline-transit/timetable/geo';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceText } from '@/core/wording/places';
import { dotted, t } from '@/core/strings';
import { space } from '@/core/theme';
import { useAnswer } from '@/core/use-answer';
import { Banner, Row, Section, Text, WorkBar } from '@/core/widgets';
import { placesSource, type NearbyPlace } from '../domain/places-source';

function PlaceRow({
  name,
  category,
  rating,
  distanceM,
}: NearbyPlace): ReactNode {
  return (
    <Row
      testID="place"
      title={name}
      subtitle={dotted(
        category,
        typeof rating === 'number' && t('places.rating', { rating }),
      )}
      trailing={
        <Text variant="secondary" tone="secondary" tabular>
          {distanceText(distanceM)}
        </Text>
      }
    />
  );
}

function Credit({ places }: { places: NearbyPlace[] }): ReactNode {
  const credits = new Set(places.flatMap(({ credit }) => credit || []));
  if (credits.size === 0) return null;
  return (
    <Text variant="caption" tone="secondary" style={styles.credit}>
      {dotted(...credits)}
    </Text>
  );
}

function Places({ lat, lon, onRetry }: Point & { onRetry(): void }): ReactNode {
  const answer = useAnswer(
    useCallback(
      () => placesSource.get().near({ lat, lon }).unwrapOr(null),
      [lat, lon],
    ),
  );
  if (
    answer.status === 'loading' ||
    (answer.status === 'ready' && answer.stale)
  )
    return <WorkBar />;
  if (answer.status === 'failed' || !answer.value) {
    return (
      <Banner
        icon={WifiOff}
        text={t('places.offline')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (answer.value.length === 0) return <Banner text={t('places.none')} />;
  return (
    <View>
      {answer.value.map((place, index) => (
        <PlaceRow key={index} {...place} />
      ))}
      <Credit places={answer.value} />
    </View>
  );
}

/** `at` goes to the backend, so it is a station and never the rider. */
export function NearbyPlaces({ at }: { at: Point }): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return (
    <Section title={t('places.title')}>
      <Places
        key={attempt}
        lat={at.lat}
        lon={at.lon}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  credit: { paddingTop: space.s },
});
