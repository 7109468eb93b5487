import { closestTo, onlyPlaced } from '@offline-transit/timetable/geo';
import {
  boardingStops,
  type Mode,
  type Stop,
} from '@offline-transit/timetable/queries';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRider } from '@/core/location';
import { t } from '@/core/strings';
import { Banner, Button, Inline } from '@/core/widgets';
import { copyCoordinates, useMapApp } from './map-app';
import { MapAppSheet } from './map-app-sheet';
import { TravelButton } from './travel-button';

/** To the stop nearest to the rider, else the first. Those with departures lead. */
export function Directions({
  stops,
  mode,
}: {
  stops: readonly Stop[];
  mode: Mode;
}): ReactNode {
  const fix = useRider();
  const app = useMapApp((state) => state.app);
  const [choosing, setChoosing] = useState(false);
  const placed = onlyPlaced(stops);
  const boarding = boardingStops(placed, mode);
  const choices = boarding[0] ? boarding : placed;
  const stop = fix ? closestTo(fix, choices) : choices[0];
  if (!stop) return stops[0] && <Banner text={t('nearest.go.unplaced')} />;
  return (
    <View>
      <Inline>
        <TravelButton
          stop={stop}
          mode={mode}
          travel="walking"
          kind="primary"
          label={t('nearest.go.walking')}
          style={styles.travel}
        />
        <TravelButton
          stop={stop}
          mode={mode}
          travel="driving"
          label={t('nearest.go.driving')}
          style={styles.travel}
        />
      </Inline>
      <Inline gap={0} style={styles.options}>
        <Button
          small
          kind="link"
          label={`${t('nearest.go.mapApp')}: ${t(`nearest.go.apps.${app}`)}`}
          onPress={() => setChoosing(true)}
        />
        <Button
          small
          kind="link"
          label={t('nearest.go.copy')}
          onPress={() => void copyCoordinates(stop)}
        />
      </Inline>
      {choosing && (
        <MapAppSheet point={stop} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  travel: { flexGrow: 1, paddingHorizontal: 10 },
  options: { justifyContent: 'space-between' },
});
