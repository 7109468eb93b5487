import {
  linesOf,
  type Mode,
  type Station,
} from '@offline-transit/timetable/queries';
import Accessibility from 'lucide-react-native/icons/accessibility';
import { memo, type ReactNode } from 'react';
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
  chipsFitting,
} from '@/core/widgets';
import { codeText, distanceText, lineName } from '@/core/wording';

/** About two rows of chips, where a railway's lines have long names. */
const CHIPS = { most: 8, letters: 54 };

export interface StationRowProps {
  station: Station;
  mode: Mode | 'all';
  /** From the rider. It takes the code's place. */
  distanceM?: number;
  onPick(station: Station): void;
}

/** With a steady `onPick`, a key does not draw the rows that it will replace. */
export const StationRow = memo(function StationRow({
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
      <LineChips
        lines={lines}
        most={Math.min(CHIPS.most, chipsFitting(lines, CHIPS.letters))}
      >
        {distance ? (
          <Text variant="label" tabular style={{ marginLeft: space.xs }}>
            {distance}
          </Text>
        ) : (
          !!station.code && <Text variant="caption">{codeText(station)}</Text>
        )}
      </LineChips>
    </Row>
  );
});
