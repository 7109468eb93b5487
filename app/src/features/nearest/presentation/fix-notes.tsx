import type { ReactNode } from 'react';
import type { Access, Fix } from '@/core/location';
import { distanceText } from '@/core/wording';
import { t } from '@/core/strings';
import { durationText, useNow } from '@/core/time';
import { Banner } from '@/core/widgets';
import { FAR_AWAY_M } from '../domain/nearest-stations';
import { settingsAction } from './access-banner';

/** From this age a fix is shown with a warning. */
const OLD_FIX_MINUTES = 2;
const WEAK_ACCURACY_M = 150;

/** Each reason to doubt the list. */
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
  return (
    <>
      {access === 'approximate' && (
        <Banner
          kind="warning"
          title={t('nearest.fix.approximate')}
          text={t('nearest.fix.approximateHelp')}
          action={settingsAction('app')}
        />
      )}
      {access !== 'approximate' && error > WEAK_ACCURACY_M && (
        <Banner
          kind="warning"
          title={t('nearest.fix.approximate')}
          text={t('nearest.fix.weak', { distance: distanceText(error) })}
        />
      )}
      {age >= OLD_FIX_MINUTES && (
        <Banner
          kind="warning"
          title={t('nearest.fix.old', { duration: durationText(age) })}
          text={t('nearest.fix.oldHelp')}
        />
      )}
      {nearestM > FAR_AWAY_M && (
        <Banner
          title={t('nearest.fix.far')}
          text={t('nearest.fix.farHelp', { distance: distanceText(nearestM) })}
        />
      )}
    </>
  );
}
