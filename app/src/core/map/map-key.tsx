import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/core/strings';
import { radius, space, themedStyles, useColors } from '@/core/theme';
import { Text } from '@/core/widgets';
import { Covered } from './covered';

const LONGEST_BAR = 56;
const LINE_HEIGHT = 16;

/** The strip at the map's foot that the key takes. */
export const KEY_HEIGHT = LINE_HEIGHT + space.xs;

/** Like the map's own names it does not grow, or it would cover the pins. */
function Legend({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize: 11, lineHeight: LINE_HEIGHT }}
    >
      {children}
    </Text>
  );
}

/** North, a round distance and, with streets, where they come from. */
export function MapKey({
  metresPerPixel,
  credit,
}: {
  metresPerPixel: number;
  credit: boolean;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = use(Covered);
  const most = LONGEST_BAR * metresPerPixel;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return (
    <View style={[styles.strip, { bottom: bottom + space.xs }]}>
      <View aria-hidden style={styles.part}>
        <Navigation2
          size={10}
          color={colors.secondary}
          fill={colors.secondary}
        />
        <Legend>{t('common.map.north')}</Legend>
        <View style={[styles.bar, { width: metres / metresPerPixel }]} />
        <Legend>
          {metres < 1000
            ? t('common.metres', { count: metres })
            : t('common.kilometres', { value: metres / 1000 })}
        </Legend>
      </View>
      {credit && (
        <View style={styles.part}>
          <Legend>{t('common.map.credit')}</Legend>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.land,
  },
  bar: {
    height: 5,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.secondary,
  },
}));
