import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/core/strings';
import { radius, space, themedStyles, useColors } from '@/core/theme';
import { Text } from '@/core/widgets';

const LONGEST_BAR = 72;
const LINE_HEIGHT = 18;

/** The strip at the map's foot that the scale bar takes. */
export const SCALE_HEIGHT = LINE_HEIGHT + space.s;

/** Like the map's own names it does not grow, or it would cover the pins. */
function Legend({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      style={{ fontSize: 13, lineHeight: LINE_HEIGHT }}
    >
      {children}
    </Text>
  );
}

/** North, and a round distance. */
export function ScaleBar({
  metresPerPixel,
  bottom = 0,
}: {
  metresPerPixel: number;
  bottom?: number;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const most = LONGEST_BAR * metresPerPixel;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return (
    <View aria-hidden style={[styles.key, { bottom: bottom + space.s }]}>
      <Navigation2 size={12} color={colors.secondary} fill={colors.secondary} />
      <Legend>{t('common.map.north')}</Legend>
      <View style={[styles.bar, { width: metres / metresPerPixel }]} />
      <Legend>
        {metres < 1000
          ? t('common.metres', { count: metres })
          : t('common.kilometres', { value: metres / 1000 })}
      </Legend>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  key: {
    position: 'absolute',
    left: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.land,
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.secondary,
  },
}));
