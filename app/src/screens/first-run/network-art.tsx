import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { radius, themedStyles, TIME_FILLS, useColors } from '@/core/theme';

const [, , AMBER, CORAL] = TIME_FILLS;

const LINES = [
  { color: CORAL, path: 'M250 -200V90L310 150V600' },
  { color: AMBER, path: 'M-400 110H90L250 270H800' },
];

const BRAND_LINE = 'M-400 260H110L280 90H800';

const STOPS = [
  [50, 110],
  [130, 150],
  [50, 260],
  [140, 230],
  [220, 240],
  [215, 155],
  [310, 205],
  [310, 270],
  [250, 50],
  [325, 90],
] as const;

/** A made-up corner of a network, with the app's clock at its interchange. */
export function NetworkArt(): ReactNode {
  const colors = useColors();
  const stop = { fill: colors.ground, stroke: colors.text };
  return (
    <View aria-hidden style={useStyles().frame}>
      <Svg
        viewBox="0 60 360 240"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {[...LINES, { color: colors.fill, path: BRAND_LINE }].map(
            ({ color, path }) => (
              <Path key={path} d={path} stroke={color} strokeWidth={12} />
            ),
          )}
          {STOPS.map(([x, y]) => (
            <Circle
              key={`${x} ${y}`}
              cx={x}
              cy={y}
              r={7}
              strokeWidth={3}
              {...stop}
            />
          ))}
          <Circle cx={175} cy={195} r={26} strokeWidth={6} {...stop} />
          <Path d="M175 181v14l10 7" stroke={colors.text} strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 460,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
