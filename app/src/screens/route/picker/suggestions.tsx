import type { Mode, Station } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { Section } from '@/core/widgets';
import { useFavoriteStations } from '@/features/favorites';
import { NearestToMe } from '@/features/nearest';
import { StationRow, useRecentStations } from '@/features/stations';

export interface SuggestionsProps {
  mode: Mode | 'all';
  /** The id of the journey's other end, which is not suggested. */
  otherEnd: string | undefined;
  onPick(station: Station): void;
}

/** What a rider most likely wants, above the list of all stations. */
export function Suggestions({
  mode,
  otherEnd = '',
  onPick,
}: SuggestionsProps): ReactNode {
  const favorites = useFavoriteStations(mode).filter(
    ({ id }) => id !== otherEnd,
  );
  const { data: recent } = useRecentStations(mode, [
    otherEnd,
    ...favorites.map(({ id }) => id),
  ]);
  const row = (station: Station, distanceM?: number): ReactNode => (
    <StationRow
      key={station.id}
      station={station}
      mode={mode}
      distanceM={distanceM}
      onPick={onPick}
    />
  );
  const group = (
    name: 'favorites' | 'recent',
    stations: Station[],
  ): ReactNode =>
    stations.length > 0 && (
      <View testID={`${name}-stations`}>
        <Heading title={t(`pickers.${name}`)} />
        {stations.map((station) => row(station))}
      </View>
    );
  return (
    <>
      <NearestToMe
        mode={mode}
        renderStation={({ station, distanceM }) => row(station, distanceM)}
      />
      {group('favorites', favorites)}
      {group('recent', recent ?? [])}
      <Heading title={t('pickers.all')} />
    </>
  );
}

function Heading({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Section title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.m, paddingTop: space.xs },
});
