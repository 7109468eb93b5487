import type { Mode } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { links } from '@/core/links';
import { compassText, distanceText } from '@/core/wording';
import { dotted, spoken, t } from '@/core/strings';
import { TIME_FILLS, space, themedStyles, timeStep } from '@/core/theme';
import { durationText, spokenDuration, useNow } from '@/core/time';
import {
  Chevron,
  IconButton,
  Inline,
  NextDepartures,
  Tap,
  Text,
} from '@/core/widgets';
import type { NearestStations } from '../domain/nearest-stations';
import { Bearing } from './bearing';
import { MapAppSheet } from './map-app-sheet';
import { TravelButton } from './travel-button';

const BADGE = 32;

/** Enough for both directions of two lines. */
const MOST_GROUPS = 4;

export function NearestRow({
  rank,
  mode,
  nearby: { station, stop, stopCalls, distanceM, walkMin, bearing },
  advisory,
}: {
  rank: number;
  mode: Mode;
  nearby: NearestStations['stations'][number];
  advisory: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const { name } = station;
  const fill = TIME_FILLS[timeStep('walk', walkMin)];
  const open = (): void => router.push(links.station(station.id, mode));
  return (
    <View testID="nearest-row" style={styles.row}>
      <Tap
        aria-label={spoken(
          name,
          distanceText(distanceM),
          t('nearest.walkTime', { duration: spokenDuration(walkMin) }),
          t('nearest.lies', { compass: compassText(bearing) }),
        )}
        onPress={open}
        style={styles.head}
      >
        <View style={[styles.badge, { backgroundColor: fill }]}>
          <Text variant="label" tone="onFill">
            {rank}
          </Text>
        </View>
        <View style={styles.grow}>
          <Text variant="heading">{name}</Text>
          <Text variant="secondary" tabular>
            {dotted(
              distanceText(distanceM),
              t('nearest.walkTime', { duration: durationText(walkMin) }),
            )}
          </Text>
        </View>
        <Bearing bearing={bearing} />
        <Chevron />
      </Tap>
      <View style={styles.body}>
        {advisory}
        <NextDepartures
          stopCalls={stopCalls}
          now={useNow()}
          most={MOST_GROUPS}
          walkMin={walkMin}
          onPress={open}
        />
        <Inline>
          <TravelButton
            stop={stop}
            travel="walking"
            kind={rank === 1 ? 'primary' : 'secondary'}
            label={t('nearest.go.walk')}
            aria-label={t('nearest.go.walkTo', { name })}
            style={styles.travel}
          />
          <TravelButton
            stop={stop}
            travel="driving"
            label={t('nearest.go.drive')}
            aria-label={t('nearest.go.driveTo', { name })}
            style={styles.travel}
          />
          <IconButton
            icon={Ellipsis}
            ground="card"
            label={t('nearest.go.options', { name })}
            onPress={() => setChoosing(true)}
          />
        </Inline>
      </View>
      {choosing && (
        <MapAppSheet
          title={name}
          point={stop}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingBottom: 12,
    gap: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48 },
  badge: {
    minWidth: BADGE,
    minHeight: BADGE,
    borderRadius: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grow: { flex: 1 },
  body: { paddingLeft: BADGE + 12, gap: space.s },
  travel: { flexGrow: 1 },
}));
