import {
  coverageOf,
  feedsOf,
  type Mode,
} from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isAllowed } from '@/core/location';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useToday } from '@/core/time';
import {
  EditionNote,
  EmptyState,
  MODE_ICONS,
  ReadFailed,
  ZoneNote,
  otherModeAction,
} from '@/core/widgets';
import { FixNotes } from './fix-notes';
import type { NearestRowProps } from './nearest-row';
import { NoFix } from './no-fix';
import { useChosenInView, type ChosenInView } from './use-chosen-in-view';
import type { Nearest } from './use-nearest';

/** Of five stations, one of them unfolded with two departures. */
export const USUAL_LIST_HEIGHT = 330;

interface StationsProps {
  mode: Mode;
  nearest: Nearest;
  /** `NearestRow`, with what other features add to it. */
  Row(props: NearestRowProps): ReactNode;
}

export function NearestList({
  onHeight,
  ...props
}: StationsProps & { onHeight(height: number): void }): ReactNode {
  const { nearest } = props;
  const { list, onListLayout, onChosenAt } = useChosenInView();
  const release = (): void => nearest.hold(false);
  return (
    <ScrollView
      ref={list}
      testID="nearest-list"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={onListLayout}
      onContentSizeChange={(_, height) => onHeight(Math.ceil(height))}
      onTouchStart={() => nearest.hold(true)}
      onTouchEnd={release}
      onTouchCancel={release}
      onScrollEndDrag={release}
    >
      <Stations {...props} onChosenAt={onChosenAt} />
    </ScrollView>
  );
}

function Stations({
  mode,
  nearest: { access, fix, timedOut, none, query, chosen, walk, choose },
  Row,
  onChosenAt,
}: StationsProps & Pick<ChosenInView, 'onChosenAt'>): ReactNode {
  const today = useToday();
  const { data: found, error } = query;
  if (none) {
    const name = t(`common.mode.${mode}`).toLowerCase();
    return (
      <EmptyState
        icon={MODE_ICONS[mode]}
        title={t('stations.none', { mode: name })}
        actions={[otherModeAction(mode)]}
      />
    );
  }
  if (!isAllowed(access)) return null;
  if (error) return <ReadFailed error={error} />;
  if (!fix || !found || !chosen) return <NoFix timedOut={timedOut} />;
  const { stations } = found;
  const feeds = stations.flatMap(({ stopCalls }) => feedsOf(stopCalls));
  return (
    <>
      <View style={styles.notes}>
        <FixNotes access={access} fix={fix} nearestM={stations[0]!.distanceM} />
        <ZoneNote />
        <EditionNote coverage={coverageOf(feeds, today)} />
      </View>
      {stations.map((nearby, index) => (
        <View
          key={nearby.station.id}
          testID="nearest-row"
          onLayout={({ nativeEvent: { layout } }) =>
            nearby === chosen &&
            // The first keeps the notes above it in view.
            onChosenAt(nearby.station.id, index && layout.y)
          }
        >
          <Row
            rank={index + 1}
            mode={found.mode}
            nearby={nearby}
            unfolded={nearby === chosen}
            divided={index > 0 && stations[index - 1] !== chosen}
            walk={walk}
            onChoose={() => choose(nearby.station.id)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.s, paddingBottom: space.xs },
  notes: { paddingHorizontal: space.s },
});
