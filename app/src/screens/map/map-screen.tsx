import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStreets } from '@/core/database';
import { links } from '@/core/links';
import { FullMap, TransitMap, useOnlineMap } from '@/core/map';
import { useMode } from '@/core/mode';
import { t } from '@/core/strings';
import { Banner } from '@/core/widgets';
import { SystemMap } from '@/features/maps/map';
import { MapHeader, type MapKind } from './map-header';

export function MapScreen(): ReactNode {
  const mode = useMode();
  const online = useOnlineMap();
  const downloaded = !!useStreets();
  const [kind, setKind] = useState<MapKind>('system');
  return (
    <FullMap
      header={
        <>
          <MapHeader
            kind={kind}
            onKind={setKind}
            hasStreets={downloaded || online !== 'unsupported'}
          />
          {kind === 'street' && online === 'offline' && !downloaded && (
            <Banner text={t('maps.streetsOffline')} />
          )}
        </>
      }
    >
      {kind === 'system' ? (
        <SystemMap key={mode} mode={mode} />
      ) : (
        <TransitMap
          mode={mode}
          onStationPress={({ id }) => router.push(links.station(id, mode))}
        />
      )}
    </FullMap>
  );
}
