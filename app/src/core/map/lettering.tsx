import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { useColors } from '@/core/theme';

/** One line of a name on the map, which a halo keeps readable on any ground. */
export function Lettering({ fill, ...props }: TextProps): ReactNode {
  const { land } = useColors();
  return (
    <>
      <Text {...props} stroke={land} strokeWidth={3} strokeLinejoin="round" />
      <Text {...props} fill={fill} />
    </>
  );
}
