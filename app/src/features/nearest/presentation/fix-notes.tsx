import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import type { Access, Fix } from '@/core/location';
import { t } from '@/core/strings';
import { durationText, useNow } from '@/core/time';
import { Banner, Note } from '@/core/widgets';
import { distanceText } from '@/core/wording';
import { FAR_AWAY_M } from '../domain/nearest-stations';
import { settingsAction } from './access-banner';

/** From this age a fix is shown with a warning. */
const OLD_FIX_MINUTES = 2;
const WEAK_ACCURACY_M = 150;

/** Each reason to doubt the list, in a line. */
export function FixNotes({
  access,
  fix,
  nearestM,
}: {
  access: Access;
  fix: Fix;
  nearestM: number;
}): ReactNode {
  const age = Math.round((useNow() * 1000 - fix.takenMs) / 60_000);
  const error = fix.accuracyM ?? 0;
  const doubt = (text: string): ReactNode => (
    <Note icon={LocateOff} tone="warning" text={text} />
  );
  return (
    <>
      {access === 'approximate' ? (
        <Banner
          kind="warning"
          text={t('nearest.fix.approximate')}
          action={settingsAction('app')}
        />
      ) : (
        error > WEAK_ACCURACY_M &&
        doubt(t('nearest.fix.weak', { distance: distanceText(error) }))
      )}
      {age >= OLD_FIX_MINUTES &&
        doubt(t('nearest.fix.old', { duration: durationText(age) }))}
      {nearestM > FAR_AWAY_M && (
        <Note icon={MapPinOff} text={t('nearest.fix.far')} />
      )}
    </>
  );
}
