import type { Station } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { links } from '@/core/links';
import { MapLayout } from '@/core/map';
import { useMode } from '@/core/mode';
import { useStateFor } from '@/core/use-state-for';
import { useWide } from '@/core/widgets';
import {
  AccessBanner,
  NearestButtons,
  NearestList,
  NearestMap,
  USUAL_LIST_HEIGHT,
  useNearest,
} from '@/features/nearest';
import { StationList } from '@/features/stations';
import { AdvisedRow } from './advised-row';
import { SearchHeader } from './search-header';

export function StationsScreen(): ReactNode {
  const mode = useMode();
  const [text, setText] = useState('');
  const nearest = useNearest(mode, text !== '');
  const { opening, mapped } = nearest;
  const wide = useWide();
  // It only grows, so that the panel and the map keep still between choices.
  const [listHeight, setListHeight] = useStateFor(opening, USUAL_LIST_HEIGHT);
  const open = useCallback(
    ({ id }: Station) => router.push(links.station(id, mode)),
    [mode],
  );
  const findNearest = (): void => {
    Keyboard.dismiss();
    setText('');
    nearest.open();
  };
  const closeNearest = nearest.shown ? nearest.close : undefined;
  return (
    <MapLayout
      opening={opening}
      mapShare={mapped ? undefined : 0}
      listHeight={listHeight}
      map={<NearestMap mode={mode} nearest={nearest} standing={wide} />}
      header={
        <SearchHeader
          text={text}
          onChange={setText}
          overMap={mapped && !wide}
        />
      }
      buttons={<NearestButtons nearest={nearest} onFind={findNearest} />}
      onBack={text ? () => setText('') : closeNearest}
    >
      {text === '' && (
        <AccessBanner
          access={nearest.access}
          wanted={nearest.wanted}
          onAsk={findNearest}
        />
      )}
      {nearest.shown ? (
        <NearestList
          key={opening}
          mode={mode}
          nearest={nearest}
          Row={AdvisedRow}
          onHeight={(height) => height > listHeight && setListHeight(height)}
        />
      ) : (
        <StationList mode={mode} text={text} onPick={open} />
      )}
    </MapLayout>
  );
}
