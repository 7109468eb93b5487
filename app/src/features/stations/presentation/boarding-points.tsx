import {
  groupsLeaving,
  type Board,
  type BoardingPoint,
} from '@offline-transit/timetable';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { codeText, sideText } from '@/core/place-words';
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

/** Boarding points at one position, as when several feeds list one pole. */
export interface Spot {
  number: number;
  points: BoardingPoint[];
}

export function boardingSpots(board: Board): Spot[] {
  const byPosition = new Map<string, BoardingPoint[]>();
  for (const point of new Set(board.calls.map((call) => call.point))) {
    const key = `${point.lat} ${point.lon} ${point.platform}`;
    byPosition.set(key, [...(byPosition.get(key) ?? []), point]);
  }
  return [...byPosition.values()].map((points, index) => ({
    number: index + 1,
    points,
  }));
}

interface BoardingPointsProps {
  board: Board;
  spots: readonly Spot[];
  picked: Spot | undefined;
  onPick(spot: Spot | undefined): void;
}

/** Each place to stand, with where its lines go. */
export function BoardingPoints({
  board,
  spots,
  picked,
  onPick,
}: BoardingPointsProps): ReactNode {
  const colors = useColors();
  if (spots.length < 2) return null;
  return (
    <Section title={t('stations.points')}>
      <Text variant="caption" tone="secondary">
        {t('stations.pointsHelp')}
      </Text>
      <View role="radiogroup" aria-label={t('stations.points')}>
        {spots.map((spot) => {
          const point = spot.points[0]!;
          const groups = groupsLeaving(board, spot.points);
          const chosen = spot === picked;
          const side =
            spot.points.every((each) => sideText(each) === sideText(point)) &&
            sideText(point);
          return (
            <Row
              key={spot.number}
              role="radio"
              aria-checked={chosen}
              leading={
                <RoundIcon
                  size={36}
                  icon={chosen ? Check : MapPin}
                  {...(chosen && { fill: colors.fill, color: colors.onFill })}
                />
              }
              title={`${spot.number}. ${side || point.name}`}
              subtitle={dotted(
                side && point.name !== point.station.name && point.name,
                codeText(point),
                groups.length === 0 && t('stations.arrivalsOnly'),
              )}
              trailing={<View />}
              onPress={() => onPick(chosen ? undefined : spot)}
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
