import { lineColors } from '@offline-transit/timetable/drawing';
import type { Vehicle } from '@offline-transit/timetable/format';
import type { Line } from '@offline-transit/timetable/queries';
import BusFront from 'lucide-react-native/icons/bus-front';
import CableCar from 'lucide-react-native/icons/cable-car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { radius, space, themedStyles } from '@/core/theme';
import type { Icon } from './icon';
import { Inline } from './layout';
import { RoundIcon } from './row';
import { Text } from './text';

export const VEHICLE_ICONS: Record<Vehicle, Icon> = {
  tram: TramFront,
  metro: TrainFrontTunnel,
  train: TrainFront,
  cable: CableCar,
  bus: BusFront,
  ferry: Ship,
  taxi: CarTaxiFront,
  plane: Plane,
};

/** A line's true vehicle, on its own colour. */
export function LineIcon({ line }: { line: Line }): ReactNode {
  const { fill, text } = lineColors(line);
  return (
    <RoundIcon icon={VEHICLE_ICONS[line.vehicle]} fill={fill} color={text} />
  );
}

export function LineChip({
  line,
  small,
}: {
  line: Line;
  small?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { fill, text } = lineColors(line);
  return (
    <View
      style={[styles.chip, small && styles.small, { backgroundColor: fill }]}
    >
      <Text variant={small ? 'tag' : 'label'} style={{ color: text }}>
        {line.label}
      </Text>
    </View>
  );
}

export function LineChips({
  lines,
  most = 8,
}: {
  lines: readonly Line[];
  most?: number;
}): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Inline gap={space.xs}>
      {lines.slice(0, most).map((line) => (
        <LineChip key={line.id} line={line} small />
      ))}
      {lines.length > most && (
        <Text variant="tag" tone="secondary">
          {t('common.moreLines', { count: lines.length - most })}
        </Text>
      )}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minWidth: 32,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    alignItems: 'center',
    // Keeps a white or a black line visible on its own ground.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: `${colors.text}22`,
  },
  small: {
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: 0,
    borderRadius: 6,
  },
}));
