import type { Trip } from '@offline-transit/timetable/queries';
import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ReactNode } from 'react';
import { t } from '@/core/strings';
import { Note, Text } from '@/core/widgets';
import { usualAccessText } from './trip-words';

/** Says once what would otherwise be on many of a trip's rows. */
export function TripKey({ trip }: { trip: Trip }): ReactNode {
  const access = usualAccessText(trip);
  return (
    <>
      {!!access && <Note icon={Accessibility} text={access} />}
      {trip.stopTimes.some(({ approximate }) => approximate) && (
        <Text variant="caption">{t('schedule.approximateKey')}</Text>
      )}
    </>
  );
}
