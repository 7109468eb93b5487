import type { Point } from '@offline-transit/timetable/geo';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { t } from '@/core/strings';
import { Button, Section, Segments, Sheet } from '@/core/widgets';
import { MAP_APPS, copyCoordinates, useMapApp } from './map-app';

export function MapAppSheet({
  point,
  onClose,
}: {
  point: Point;
  onClose(): void;
}): ReactNode {
  const chosen = useMapApp((state) => state.app);
  return (
    <Sheet title={t('nearest.go.mapApp')} onClose={onClose}>
      <Section title={t('nearest.go.opensIn')}>
        <Segments
          label={t('nearest.go.mapApp')}
          options={MAP_APPS.map((value) => ({
            value,
            label: t(`nearest.go.apps.${value}`),
          }))}
          value={chosen}
          onChange={(app) => useMapApp.setState({ app })}
        />
      </Section>
      <Button
        icon={Copy}
        label={t('nearest.go.copy')}
        onPress={() => {
          void copyCoordinates(point);
          onClose();
        }}
      />
    </Sheet>
  );
}
