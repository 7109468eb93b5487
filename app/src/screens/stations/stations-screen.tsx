import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { links } from '@/core/links';
import { locateRider } from '@/core/location';
import { MapLayout } from '@/core/map';
import { useMode } from '@/core/mode';
import { t } from '@/core/strings';
import { WIDE_WINDOW, useCramped, useTextScale } from '@/core/theme';
import { Button, Inline, SearchCard } from '@/core/widgets';
import {
  AccessBanner,
  NearestMap,
  NearestPanel,
  useNearest,
} from '@/features/nearest';
import { StationList } from '@/features/stations';
import { StationAdvisory } from '../parts/station-advisory';
import { TabHeader } from '../parts/tab-header';

const MAP_SHARE = 0.3;

export function StationsScreen(): ReactNode {
  const mode = useMode();
  const [text, setText] = useState('');
  const [nearestOn, setNearestOn] = useState(false);
  const wanted = nearestOn && text === '';
  const nearest = useNearest(mode, wanted);
  const textScale = useTextScale();
  const narrow = useWindowDimensions().width < WIDE_WINDOW;
  const mapInList = useCramped() && narrow;
  const map = (
    <NearestMap
      mode={mode}
      nearest={nearest}
      interactive={!mapInList}
      standing={!narrow}
    />
  );
  const findNearest = (): void => {
    Keyboard.dismiss();
    setText('');
    setNearestOn(true);
    locateRider();
  };
  return (
    <MapLayout
      mapShare={nearest.shown && !mapInList ? MAP_SHARE : 0}
      map={map}
      header={
        <>
          <TabHeader />
          <Inline>
            <SearchCard
              label={t('nearest.search')}
              value={text}
              onChange={setText}
              style={{ flexGrow: 100, flexBasis: 160 * textScale }}
            />
            <Button
              kind="primary"
              icon={mapInList ? undefined : LocateFixed}
              label={t('nearest.button')}
              disabled={nearest.refused}
              onPress={findNearest}
              style={styles.nearest}
            />
          </Inline>
          {text === '' && (
            <AccessBanner
              nearest={nearest}
              wanted={wanted}
              onAsk={findNearest}
            />
          )}
        </>
      }
    >
      {nearest.shown || (wanted && nearest.refused) ? (
        <NearestPanel
          nearest={nearest}
          map={mapInList && map}
          Advisory={StationAdvisory}
          onClose={() => setNearestOn(false)}
        />
      ) : (
        <StationList
          mode={mode}
          text={text}
          onPick={(station) => router.push(links.station(station.id, mode))}
        />
      )}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  nearest: { flexGrow: 1, minHeight: 54 },
});
