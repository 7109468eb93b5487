import {
  groupsLeaving,
  type Stop,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { groupBy } from 'es-toolkit/array/groupBy';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { accessText, codeText, sideText } from '@/core/wording';
import { dotted, t } from '@/core/strings';
import { useColors } from '@/core/theme';
import {
  GroupLabel,
  LineChips,
  RoundIcon,
  Row,
  Section,
  Text,
} from '@/core/widgets';

/** Past this, the lines alone say more than a screenful of destinations. */
const MOST_DESTINATIONS = 8;

/** Stops at one position, as when several feeds list one pole. */
export interface StopPosition {
  number: number;
  stops: Stop[];
}

/** Those of the running edition, unless it has none at this station. */
export function stopPositions(
  stopCalls: StopCalls,
  now: Instant,
): StopPosition[] {
  const called = [...new Set(stopCalls.calls.map((call) => call.stop))];
  const served = called.filter(
    (s) => s.servedFrom <= now && now <= s.servedUntil,
  );
  const byPlace = groupBy(served[0] ? served : called, (s) =>
    s.placed ? `${s.lat} ${s.lon} ${s.platform}` : `row ${s.row}`,
  );
  return Object.values(byPlace).map((stops, at) => ({ number: at + 1, stops }));
}

/** What the position's stops say, where that is not what its station does. */
function ownAccessText({ stops }: StopPosition): string | false {
  const said = new Set(stops.flatMap(({ wheelchair }) => wheelchair ?? []));
  const [own = null] = said;
  return (
    said.size === 1 && own !== stops[0]!.station.wheelchair && accessText(own)
  );
}

interface StopPositionsProps {
  stopCalls: StopCalls;
  positions: readonly StopPosition[];
  picked: StopPosition | undefined;
  onPick(position: StopPosition | undefined): void;
}

/** Each place to stand, with where its lines go. */
export function StopPositions({
  stopCalls,
  positions,
  picked,
  onPick,
}: StopPositionsProps): ReactNode {
  const colors = useColors();
  if (positions.length < 2) return null;
  return (
    <Section title={t('stations.points')}>
      <Text variant="caption">{t('stations.pointsHelp')}</Text>
      <View role="radiogroup" aria-label={t('stations.points')}>
        {positions.map((position) => {
          const stop = position.stops[0]!;
          const groups = groupsLeaving(stopCalls, position.stops);
          const chosen = position === picked;
          const side =
            position.stops.every((each) => sideText(each) === sideText(stop)) &&
            sideText(stop);
          return (
            <Row
              key={position.number}
              role="radio"
              aria-checked={chosen}
              leading={
                <RoundIcon
                  size={36}
                  icon={chosen ? Check : MapPin}
                  {...(chosen && { fill: colors.fill, color: colors.onFill })}
                />
              }
              title={`${position.number}. ${side || stop.name}`}
              subtitle={dotted(
                side && stop.name !== stop.station.name && stop.name,
                codeText(stop),
                ownAccessText(position),
                groups.length === 0 && t('stations.arrivalsOnly'),
              )}
              trailing={<View />}
              onPress={() => onPick(chosen ? undefined : position)}
            >
              {groups.length > MOST_DESTINATIONS ? (
                <LineChips
                  lines={[...new Set(groups.map(({ line }) => line))]}
                  most={Infinity}
                />
              ) : (
                groups.map((group) => (
                  <GroupLabel key={group.order} group={group} />
                ))
              )}
            </Row>
          );
        })}
      </View>
    </Section>
  );
}
