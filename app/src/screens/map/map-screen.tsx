import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStreets } from '@/core/database';
import { links } from '@/core/links';
import { TransitMap, useOnlineMap } from '@/core/map';
import { useMode } from '@/core/mode';
import { t } from '@/core/strings';
import { Banner, Column, Ground, ScreenHead, Segments } from '@/core/widgets';
import { SystemMap } from '@/features/maps';
import { TabHeader } from '../parts/tab-header';

/** Unlike other screens it has no column: the map takes the whole window. */
export function MapScreen(): ReactNode {
  const mode = useMode();
  const online = useOnlineMap();
  const hasStreets = !!useStreets();
  const [kind, setKind] = useState<'system' | 'street'>('system');
  return (
    <Ground>
      <Column>
        <ScreenHead>
          <TabHeader />
          <Segments
            label={t('maps.view')}
            options={[
              { value: 'system', label: t('maps.system') },
              {
                value: 'street',
                label: t(
                  online === 'unsupported' && !hasStreets
                    ? 'maps.stops'
                    : 'maps.street',
                ),
              },
            ]}
            value={kind}
            onChange={setKind}
          />
          {kind === 'street' && online === 'offline' && !hasStreets && (
            <Banner text={t('maps.streetsOffline')} />
          )}
        </ScreenHead>
      </Column>
      {kind === 'system' ? (
        <SystemMap key={mode} mode={mode} />
      ) : (
        <TransitMap
          mode={mode}
          onStationPress={({ id }) => router.push(links.station(id, mode))}
        />
      )}
    </Ground>
  );
}
