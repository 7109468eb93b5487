import { closestTo } from '@offline-transit/timetable/geo';
import type { Stop } from '@offline-transit/timetable/queries';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimetable } from '@/core/database';
import { t } from '@/core/strings';
import { Button, Inline } from '@/core/widgets';
import { copyCoordinates, startDirections, useMapApp } from './hand-off';
import { MapAppSheet } from './map-app-sheet';
import { useLocationStore } from './use-location';

/** Directions to the point nearest to the rider's last fix, else the first. */
export function Directions({ stops }: { stops: readonly Stop[] }): ReactNode {
  const timetable = useTimetable();
  const fix = useLocationStore((state) => state.fix);
  const app = useMapApp((state) => state.app);
  const [choosing, setChoosing] = useState(false);
  const stop = fix ? closestTo(fix, stops) : stops[0];
  if (!stop) return null;
  return (
    <View>
      <Inline>
        <Button
          small
          kind="primary"
          icon={Footprints}
          label={t('nearest.go.walking')}
          onPress={() => void startDirections(timetable, stop, 'walking')}
          style={styles.travel}
        />
        <Button
          small
          icon={Car}
          label={t('nearest.go.driving')}
          onPress={() => void startDirections(timetable, stop, 'driving')}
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
        <MapAppSheet
          title={t('nearest.go.mapApp')}
          point={stop}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  travel: { flexGrow: 1, paddingHorizontal: 10 },
  options: { justifyContent: 'space-between' },
});
