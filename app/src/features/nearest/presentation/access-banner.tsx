import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { isRefused, locationSource } from '@/core/location';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import { Banner, Button, Inline, ScreenHead } from '@/core/widgets';
import type { Nearest } from './use-nearest';

/** Absent in a browser, whose settings a page cannot open. */
export function settingsAction(page: 'app' | 'location'): Action | undefined {
  const { openSettings } = locationSource.get();
  return (
    openSettings && {
      label: t('common.openSettings'),
      onPress: () => openSettings(page),
    }
  );
}

/** Says what keeps the app from the rider's location, and how to mend it. */
export function AccessBanner({
  access,
  wanted,
  onAsk,
}: Pick<Nearest, 'access' | 'wanted'> & {
  onAsk(): void;
}): ReactNode {
  const refused = isRefused(access);
  if (wanted && access === 'unasked') {
    return (
      <ScreenHead>
        <Banner
          title={t('nearest.access.asking')}
          text={t('nearest.access.askingHelp')}
        />
      </ScreenHead>
    );
  }
  if (!refused && !(wanted && access === 'services-off')) return null;

  const settings = settingsAction(refused ? 'app' : 'location');
  const how = settings ? 'inSettings' : 'inBrowser';
  return (
    <ScreenHead>
      <Banner
        kind="warning"
        icon={LocateOff}
        title={t(`nearest.access.${refused ? 'needed' : 'servicesOff'}`)}
        text={t(`nearest.access.${refused ? how : 'servicesOffHelp'}`)}
        action={settings}
      />
      {access !== 'blocked' && (
        <Inline>
          <Button
            small
            label={t(refused ? 'nearest.access.askAgain' : 'common.retry')}
            onPress={onAsk}
          />
        </Inline>
      )}
    </ScreenHead>
  );
}
