import type { Mode } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { radius, space, themedStyles } from '@/core/theme';
import { useNow } from '@/core/time';
import { Inline, NextDepartures, useWide } from '@/core/widgets';
import type { NearestStation } from '../domain/nearest-stations';
import { RowHead } from './row-head';
import { TravelButton } from './travel-button';
import type { StopWalk } from './use-walk';
import { WalkSummary } from './walk-summary';

/** Under a map: enough for both directions of two lines. */
const MOST_GROUPS = 4;
/** From this height a column beside the map has room to spare. */
const ROOMY_HEIGHT = 700;

export interface NearestRowProps {
  rank: number;
  mode: Mode;
  nearby: NearestStation;
  unfolded: boolean;
  /** Whether a hairline parts it, while folded, from the row above. */
  divided: boolean;
  /** To the unfolded station. */
  walk: StopWalk | undefined;
  onChoose(): void;
  /** Said under its name. */
  warning?: string;
}

/** A station in one short row, or unfolded with its departures and the way there. */
export function NearestRow({
  mode,
  divided,
  walk,
  onChoose,
  ...head
}: NearestRowProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const roomy = useWide() && height >= ROOMY_HEIGHT;
  const now = useNow();
  const { unfolded, nearby } = head;
  const { station, stop, stopCalls, walkMin, bearing } = nearby;
  const { name } = station;
  const open = (): void => router.push(links.station(station.id, mode));
  return (
    <View style={[styles.row, unfolded && styles.unfolded]}>
      {divided && !unfolded && <View style={styles.divider} />}
      <RowHead {...head} roomy={roomy} onPress={unfolded ? open : onChoose} />
      {unfolded && (
        <>
          <NextDepartures
            compact
            stopCalls={stopCalls}
            now={now}
            most={roomy ? undefined : MOST_GROUPS}
            walkMin={walk?.walkMin ?? walkMin}
            onPress={open}
          />
          <Inline style={styles.ways}>
            <TravelButton
              stop={stop}
              mode={mode}
              travel="walking"
              kind="primary"
              label={t('nearest.go.walk')}
              aria-label={t('nearest.go.walkTo', { name })}
            />
            <TravelButton
              stop={stop}
              mode={mode}
              travel="driving"
              label={t('nearest.go.drive')}
              aria-label={t('nearest.go.driveTo', { name })}
              style={styles.drive}
            />
            <WalkSummary walk={walk} bearing={bearing} />
          </Inline>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: space.s },
  unfolded: {
    marginVertical: 2,
    paddingTop: 2,
    paddingBottom: space.s,
    borderRadius: radius.button + space.xs,
    backgroundColor: colors.card,
  },
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.hairline,
  },
  ways: { paddingTop: 6 },
  drive: { backgroundColor: colors.control },
}));
