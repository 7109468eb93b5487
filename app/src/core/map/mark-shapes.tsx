import { LEADING, textOn } from '@offline-transit/timetable/drawing';
import type { ReactNode } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';
import { fonts, useColors } from '@/core/theme';
import { Lettering } from './lettering';
import { LABEL_SIZE, type MarkLabel } from './mark-labels';
import type { Mark } from './marks';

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

/** One path, since a city shows hundreds. */
export function StationDots({ marks }: { marks: readonly Mark[] }): ReactNode {
  const colors = useColors();
  const rings = marks.map(({ x, y, radius: r }) => {
    const half = `a${r} ${r} 0 0 0`;
    return `M${Math.round(x) - r} ${Math.round(y)}${half} ${2 * r} 0${half} ${-2 * r} 0`;
  });
  return (
    rings.length > 0 && (
      <Path
        testID="map-stations"
        d={rings.join('')}
        fill={colors.ground}
        stroke={colors.text}
        strokeWidth={1.5}
      />
    )
  );
}

export function Pin({
  mark: { x, y, radius, pin },
}: {
  mark: Mark;
}): ReactNode {
  const colors = useColors();
  const { text, fill = colors.fill, chosen } = pin!;
  const size = Math.round(radius * 1.1);
  return (
    <G testID="map-pin">
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={fill}
        stroke={text && !chosen ? colors.ground : colors.text}
        strokeWidth={Math.min(chosen ? 2.5 : 2, radius * 0.375)}
      />
      {!!text && (
        <Text
          x={x}
          y={y + size * 0.35}
          textAnchor="middle"
          fontSize={size}
          fontFamily={fonts.semibold}
          fill={textOn(fill)}
        >
          {text}
        </Text>
      )}
    </G>
  );
}

export function Label({ label }: { label: MarkLabel }): ReactNode {
  const colors = useColors();
  const { item, y, text, anchor, anchorX } = label;
  return text.split('\n').map((line, index) => (
    <Lettering
      key={index}
      x={anchorX}
      y={y + LABEL_SIZE * (1 + index * LEADING)}
      textAnchor={anchor}
      fontSize={LABEL_SIZE}
      fontFamily={item.pin ? fonts.semibold : fonts.regular}
      fill={colors.text}
    >
      {line}
    </Lettering>
  ));
}
