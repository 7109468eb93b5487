import type { NearbyPlace } from '@offline-transit/timetable/contract';
import type { Point } from '@offline-transit/timetable/geo';
import { useQuery } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceText } from '@/core/wording';
import { dotted, t } from '@/core/strings';
import { space } from '@/core/theme';
import { Banner, Row, Section, Text, WorkBar } from '@/core/widgets';
import { placesSource } from '../domain/places-source';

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
        <Text variant="secondary" tabular>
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
    <Text variant="caption" style={styles.credit}>
      {dotted(...credits)}
    </Text>
  );
}

function Places({ lat, lon }: Point): ReactNode {
  const {
    data: places,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['places', lat, lon],
    queryFn: () => placesSource.get().near({ lat, lon }).unwrapOr(null),
  });
  if (isFetching) return <WorkBar />;
  if (!places) {
    return (
      <Banner
        icon={WifiOff}
        text={t('places.offline')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (places.length === 0) return <Banner text={t('places.none')} />;
  return (
    <View>
      {places.map((place, index) => (
        <PlaceRow key={index} {...place} />
      ))}
      <Credit places={places} />
    </View>
  );
}

/** `at` goes to the backend, so it is a station and never the rider. */
export function NearbyPlaces({ at }: { at: Point }): ReactNode {
  return (
    <Section title={t('places.title')}>
      <Places lat={at.lat} lon={at.lon} />
    </Section>
  );
}

const styles = StyleSheet.create({
  credit: { paddingTop: space.s },
});
