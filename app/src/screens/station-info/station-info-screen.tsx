import { onlyPlaced } from '@offline-transit/timetable/geo';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { currentInstant } from '@/core/domain';
import { links } from '@/core/links';
import { TransitMap } from '@/core/map';
import { accessText, lineName } from '@/core/wording';
import { dotted, t } from '@/core/strings';
import { TOUCH_TARGET, radius, useColors } from '@/core/theme';
import { Inline, LineChip, ScrollScreen, Section, Tap } from '@/core/widgets';
import { Directions } from '@/features/nearest';
import { NearbyPlaces } from '@/features/places';
import type { LinkedStop } from '@/features/schedule';
import { StopPositions, stopPositions } from '@/features/stations';
import { StationTitle, StopScreen } from '@/screens/parts/stop-screen';
import { RouteButtons } from './route-buttons';
import { StationDepartures } from './station-departures';

const MUTED_PIN = '#D0D0D6';

export function StationInfoScreen(): ReactNode {
  return <StopScreen title={t('common.tabs.stations')} Content={StationInfo} />;
}

function StationInfo({ stopCalls, mode }: LinkedStop): ReactNode {
  const { station } = stopCalls;
  const colors = useColors();
  const positions = useMemo(
    () => stopPositions(stopCalls, currentInstant()),
    [stopCalls],
  );
  const stops = useMemo(
    () => positions.flatMap((position) => position.stops),
    [positions],
  );
  const frame = useMemo(() => onlyPlaced(stops), [stops]);
  const [choice, setPicked] = useState<(typeof positions)[number]>();
  // A sync replaces the positions, and with them the choice.
  const picked = positions.find((position) => position === choice);
  const pinned = positions.filter((position) => position.stops[0]!.placed);
  const pins = pinned.map((position) => ({
    key: String(position.number),
    lat: position.stops[0]!.lat,
    lon: position.stops[0]!.lon,
    text: positions.length > 1 ? String(position.number) : undefined,
    fill: !picked || position === picked ? colors.fill : MUTED_PIN,
  }));
  return (
    <ScrollScreen>
      <StationTitle
        stopCalls={stopCalls}
        mode={mode}
        note={dotted(
          station.signedName !== station.name &&
            t('stations.signed', { name: station.signedName }),
          accessText(station.wheelchair),
        )}
      />
      <StationDepartures stopCalls={stopCalls} mode={mode} />
      {frame.length > 0 && (
        <TransitMap
          mode={mode}
          frame={frame}
          pins={pins}
          interactive={false}
          style={styles.map}
        />
      )}
      <Directions stops={picked?.stops ?? stops} mode={mode} />
      <RouteButtons station={station} mode={mode} />
      <Section title={t('stations.lines')}>
        <Inline gap={0} role="group" aria-label={t('stations.lines')}>
          {stopCalls.lines.map((line) => (
            <Tap
              key={line.id}
              aria-label={lineName(line)}
              onPress={() => router.push(links.line(line.id))}
              style={styles.line}
            >
              <LineChip line={line} />
            </Tap>
          ))}
        </Inline>
      </Section>
      <StopPositions
        stopCalls={stopCalls}
        positions={positions}
        picked={picked}
        onPick={setPicked}
      />
      {station.placed && <NearbyPlaces at={station} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  line: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  map: {
    height: 190,
    flexGrow: 0,
    flexBasis: 190,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
