import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHeading } from '@/core/location';
import { useColors } from '@/core/theme';
import { Text } from '@/core/widgets';
import { compassText } from '@/core/wording';

/** An arrow that follows the compass, or a compass point without one. */
export function Bearing({ bearing }: { bearing: number }): ReactNode {
  const heading = useHeading();
  const colors = useColors();
  if (heading === null) {
    return (
      <Text variant="label" tone="secondary">
        {compassText(bearing, 'short')}
      </Text>
    );
  }
  return (
    <View
      testID="bearing-arrow"
      style={{ transform: [{ rotate: `${Math.round(bearing - heading)}deg` }] }}
    >
      <ArrowUp size={22} color={colors.text} />
    </View>
  );
}
