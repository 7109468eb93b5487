import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHeading } from '@/core/location';
import { dotted, t } from '@/core/strings';
import { space, useColors } from '@/core/theme';
import { durationText } from '@/core/time';
import { Text } from '@/core/widgets';
import { compassText, distanceText } from '@/core/wording';
import type { StopWalk } from './use-walk';

/** The walk's length, or that it is only a straight line, and which way it lies. */
export function WalkSummary({
  walk,
  bearing,
}: {
  walk: StopWalk | undefined;
  bearing: number;
}): ReactNode {
  return (
    <View testID="walk-summary" style={styles.summary}>
      <View accessible style={styles.words}>
        {walk && (
          <Text variant={walk.straight ? 'secondary' : 'label'} tabular>
            {walk.straight
              ? t('nearest.straight')
              : t('nearest.onFoot', { distance: distanceText(walk.distanceM) })}
          </Text>
        )}
        <Text variant="caption">
          {dotted(
            !!walk?.walkMin && durationText(walk.walkMin),
            compassText(bearing),
          )}
        </Text>
      </View>
      <Arrow bearing={bearing} />
    </View>
  );
}

/** Follows the compass, where there is one. */
function Arrow({ bearing }: { bearing: number }): ReactNode {
  const heading = useHeading();
  const colors = useColors();
  if (heading === null) return null;
  return (
    <View
      testID="bearing-arrow"
      style={{ transform: [{ rotate: `${Math.round(bearing - heading)}deg` }] }}
    >
      <ArrowUp size={20} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  words: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
