import type { Mode, Stop } from '@offline-transit/timetable/queries';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { currentFix } from '@/core/location';
import { showNotice } from '@/core/notice';
import { t } from '@/core/strings';
import { Button, type ButtonProps } from '@/core/widgets';
import { handOff, type Travel } from '../domain/hand-off';
import { copyCoordinates, useMapApp } from './map-app';

/** Starts directions in the rider's map app, or says that none opened. */
export function TravelButton({
  stop,
  mode,
  travel,
  ...props
}: ButtonProps & { stop: Stop; mode: Mode; travel: Travel }): ReactNode {
  const timetable = useTimetable();
  async function start(): Promise<void> {
    const from = currentFix() ?? undefined;
    const { app } = useMapApp.getState();
    const opened = await handOff(timetable, stop, { app, travel, mode, from });
    if (opened.isOk()) return;
    showNotice(t('nearest.go.notOpened'), {
      label: t('nearest.go.copy'),
      onPress: () => void copyCoordinates(opened.error),
    });
  }
  const icon = travel === 'walking' ? Footprints : Car;
  return <Button small icon={icon} onPress={() => void start()} {...props} />;
}
