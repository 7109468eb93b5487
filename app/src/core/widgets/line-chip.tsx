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
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { t } from '@/core/strings';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  typeScale,
  useTextScale,
} from '@/core/theme';
import type { Icon } from './icon';
import { Inline } from './layout';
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

const LONGEST_ROW = 5;

/** A line's number as its marker holds it, `B44-SBS` in two rows; or none. */
export function markerRows({ shortName }: Line): string[] {
  const rows =
    shortName.length > LONGEST_ROW ? shortName.split(/[ -]+/) : [shortName];
  const fits =
    rows.length <= 2 && rows.every((row) => row.length <= LONGEST_ROW);
  return fits ? rows.filter(Boolean) : [];
}

/** A line's number on its colour, or its vehicle where it has none that fits. */
export function LineMarker({ line }: { line: Line }): ReactNode {
  const styles = useStyles();
  // It grows at half the rate of the text, which it then just holds.
  const size = (TOUCH_TARGET * (1 + useTextScale())) / 2;
  const rows = markerRows(line);
  const { fill, text } = lineColors(line);
  const { length } = rows.join(' ');
  const Glyph = VEHICLE_ICONS[line.vehicle];
  return (
    <View
      testID="line-marker"
      style={[
        styles.marker,
        { minWidth: size, minHeight: size, backgroundColor: fill },
      ]}
    >
      {rows.length === 0 ? (
        <Glyph size={size / 2} color={text} />
      ) : (
        <Text
          variant={length <= 2 ? 'heading' : length === 3 ? 'label' : 'tag'}
          style={[
            { color: text, textAlign: 'center' },
            length >= LONGEST_ROW && styles.tight,
          ]}
        >
          {rows.join('\n')}
        </Text>
      )}
    </View>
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
  children,
}: {
  lines: readonly Line[];
  most?: number;
  /** Follows the chips, and wraps with them. */
  children?: ReactNode;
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
      {children}
    </Inline>
  );
}

/** Keeps a white or a black line visible on its own ground. */
const outline = (text: string): ViewStyle => ({
  borderWidth: StyleSheet.hairlineWidth,
  borderColor: `${text}22`,
});

const useStyles = themedStyles((colors) => ({
  marker: {
    ...outline(colors.text),
    paddingHorizontal: 2,
    borderRadius: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tight: {
    fontSize: typeScale.tag.fontSize! * 0.85,
    lineHeight: typeScale.tag.fontSize,
  },
  chip: {
    minWidth: 32,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    alignItems: 'center',
    ...outline(colors.text),
  },
  small: {
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: 0,
    borderRadius: 6,
  },
}));
