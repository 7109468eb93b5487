import {
  linesOf,
  type Mode,
  type Station,
} from '@offline-transit/timetable/queries';
import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ReactNode } from 'react';
import { spoken, t } from '@/core/strings';
import { space, useColors } from '@/core/theme';
import {
  Chevron,
  Inline,
  LineChips,
  MODE_ICONS,
  RoundIcon,
  Row,
  Text,
} from '@/core/widgets';
import { codeText, distanceText, lineName } from '@/core/wording';

export interface StationRowProps {
  station: Station;
  mode: Mode | 'all';
  /** From the rider. */
  distanceM?: number;
  onPick(station: Station): void;
}

export function StationRow({
  station,
  mode,
  distanceM,
  onPick,
}: StationRowProps): ReactNode {
  const colors = useColors();
  const lines = linesOf(station, mode);
  const distance = distanceM !== undefined && distanceText(distanceM);
  return (
    <Row
      testID="station-row"
      aria-label={spoken(
        station.name,
        distance,
        ...lines.map(lineName),
        codeText(station),
        station.wheelchair && t('common.wheelchair'),
      )}
      leading={
        <RoundIcon
          icon={MODE_ICONS[mode === 'all' ? station.modes[0]! : mode]}
        />
      }
      title={station.name}
      trailing={
        <Inline>
          {station.wheelchair && (
            <Accessibility size={18} color={colors.secondary} />
          )}
          <Chevron />
        </Inline>
      }
      onPress={() => onPick(station)}
      style={{ marginHorizontal: space.m }}
    >
      <LineChips lines={lines}>
        {distance && (
          <Text variant="tag" tabular>
            {distance}
          </Text>
        )}
        {!!station.code && <Text variant="caption">{codeText(station)}</Text>}
      </LineChips>
    </Row>
  );
}
