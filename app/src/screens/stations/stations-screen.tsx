import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { links } from '@/core/links';
import { MapLayout } from '@/core/map';
import { useMode } from '@/core/mode';
import { t } from '@/core/strings';
import { Button, Inline, SearchCard } from '@/core/widgets';
import {
  AccessBanner,
  NearestMap,
  NearestPanel,
  useNearest,
} from '@/features/nearest';
import { StationList } from '@/features/stations';
import { TabHeader } from '../parts/tab-header';

const MAP_SHARE = 0.3;

export function StationsScreen(): ReactNode {
  const mode = useMode();
  const [text, setText] = useState('');
  const [nearestOn, setNearestOn] = useState(false);
  const wanted = nearestOn && text === '';
  const nearest = useNearest(mode, wanted);
  const findNearest = (): void => {
    Keyboard.dismiss();
    setText('');
    setNearestOn(true);
    nearest.ask();
  };
  return (
    <MapLayout
      mapShare={nearest.shown ? MAP_SHARE : 0}
      map={<NearestMap mode={mode} nearest={nearest} />}
      header={
        <>
          <TabHeader />
          <Inline>
            <SearchCard
              label={t('nearest.search')}
              value={text}
              onChange={setText}
              style={styles.search}
            />
            <Button
              kind="primary"
              icon={LocateFixed}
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
      {nearest.shown ? (
        <NearestPanel nearest={nearest} onClose={() => setNearestOn(false)} />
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
  search: { flexGrow: 100, flexBasis: 160 },
  nearest: { flexGrow: 1, minHeight: 54 },
});
