import type { PlacedLabel } from '@offline-transit/timetable/drawing';
import type { ReactNode } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { fonts, useColors } from '@/core/theme';
import { LABEL_SIZE, type Mark } from './marks';

/** Ties a pin that made room to the place that it stands for. */
export function Stem({ mark: { x, y, spot } }: { mark: Mark }): ReactNode {
  const { text } = useColors();
  if (!spot) return null;
  return (
    <>
      <Path
        d={`M${spot.x} ${spot.y}L${x} ${y}`}
        stroke={text}
        strokeWidth={1.5}
      />
      <Circle cx={spot.x} cy={spot.y} r={2.5} fill={text} />
    </>
  );
}

export function Disc({
  mark: { x, y, radius, pin },
}: {
  mark: Mark;
}): ReactNode {
  const colors = useColors();
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={pin ? (pin.fill ?? colors.fill) : colors.ground}
        stroke={pin?.text ? colors.ground : colors.text}
        strokeWidth={Math.min(2, radius * 0.375)}
      />
      {!!pin?.text && (
        <Text
          x={x}
          y={y + 4.5}
          textAnchor="middle"
          fontSize={13}
          fontFamily={fonts.semibold}
          fill={colors.onFill}
        >
          {pin.text}
        </Text>
      )}
    </>
  );
}

export function Label({ label }: { label: PlacedLabel<Mark> }): ReactNode {
  const colors = useColors();
  const { item, y, text, anchor, anchorX } = label;
  const common = {
    x: anchorX,
    y: y + LABEL_SIZE,
    textAnchor: anchor,
    fontSize: LABEL_SIZE,
    fontFamily: item.pin ? fonts.semibold : fonts.regular,
  };
  return (
    <>
      <Text
        {...common}
        stroke={colors.land}
        strokeWidth={3}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...common} fill={colors.text}>
        {text}
      </Text>
    </>
  );
}
