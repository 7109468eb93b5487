import {
  coverageOf,
  feedsOf,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { locateRider } from '@/core/location';
import { t } from '@/core/strings';
import { radius, space } from '@/core/theme';
import { useToday } from '@/core/time';
import {
  Button,
  EditionNote,
  EmptyState,
  Inline,
  MODE_ICONS,
  ReadFailed,
  Text,
  ZoneNote,
} from '@/core/widgets';
import { FixNotes } from './fix-notes';
import { NearestRow } from './nearest-row';
import type { Nearest } from './use-nearest';

interface StationsProps {
  nearest: Nearest;
  /** What a station's row says above its departures. */
  Advisory?: (props: { stopCalls: StopCalls }) => ReactNode;
}

export function NearestPanel({
  map,
  onClose,
  ...props
}: StationsProps & {
  /** A map that scrolls with the list, where there is no room behind it. */
  map?: ReactNode;
  onClose(): void;
}): ReactNode {
  const { nearest } = props;
  const release = (): void => nearest.hold(false);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onTouchStart={() => nearest.hold(true)}
      onTouchEnd={release}
      onTouchCancel={release}
      onScrollEndDrag={release}
    >
      {nearest.shown && map && <View style={styles.map}>{map}</View>}
      <Inline style={styles.head}>
        <Text variant="heading" role="heading" aria-level={1}>
          {t('nearest.title')}
        </Text>
        <Button
          small
          kind="link"
          label={t('nearest.allStations')}
          onPress={onClose}
        />
      </Inline>
      {nearest.shown && <Stations {...props} />}
    </ScrollView>
  );
}

function Stations({
  nearest: { access, fix, timedOut, query },
  Advisory,
}: StationsProps): ReactNode {
  const today = useToday();
  const { data: found, error } = query;
  if (error) return <ReadFailed error={error} />;
  if (!fix && timedOut) {
    return (
      <EmptyState
        icon={LocateOff}
        title={t('nearest.fix.timedOut')}
        text={t('nearest.fix.timedOutHelp')}
        actions={[{ label: t('common.retry'), onPress: locateRider }]}
      />
    );
  }
  if (!fix || !found) {
    return (
      <EmptyState
        icon={Locate}
        title={t('nearest.fix.searching')}
        text={t('nearest.fix.searchingHelp')}
      />
    );
  }
  const { mode, stations } = found;
  if (!stations[0]) {
    const name = t(`common.mode.${mode}`).toLowerCase();
    return (
      <EmptyState
        icon={MODE_ICONS[mode]}
        title={t('nearest.none', { mode: name })}
        text={t('nearest.noneHelp')}
      />
    );
  }
  const feeds = stations.flatMap(({ stopCalls }) => feedsOf(stopCalls));
  return (
    <>
      <FixNotes access={access} fix={fix} nearestM={stations[0].distanceM} />
      <ZoneNote />
      <EditionNote coverage={coverageOf(feeds, today)} />
      {stations.map((nearby, index) => (
        <NearestRow
          key={nearby.station.id}
          rank={index + 1}
          mode={mode}
          nearby={nearby}
          advisory={Advisory && <Advisory stopCalls={nearby.stopCalls} />}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.m, paddingBottom: space.m, gap: space.s },
  map: { height: 170, borderRadius: radius.card, overflow: 'hidden' },
  head: { justifyContent: 'space-between', marginBottom: -space.s },
});
