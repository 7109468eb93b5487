import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { links } from '@/core/links';
import { spoken, t } from '@/core/strings';
import { TOUCH_TARGET, useColors, useTextScale } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import { Tap, Text } from '@/core/widgets';
import { concernText } from './advisory-words';
import { useAdvisoriesAbout, type AdvisoryScope } from './use-advisories-about';

/** As many as fit in a touch target at the normal size. */
const MOST_TEXT_LINES = 2;

/** The closest advisory in force that day, which opens them all; or nothing. */
export function AdvisoryLine(scope: AdvisoryScope): ReactNode {
  const format = useTimeFormatter();
  const { warning } = useColors();
  const largeText = useTextScale() > 1;
  const shown = useAdvisoriesAbout(scope);
  if (!shown[0]) return null;

  const count = t('advisories.count', { count: shown.length });
  const text = concernText(format, shown[0], { stations: [], ...scope });
  const first = shown.map(({ advisory }) => advisory.id).join('\n');
  return (
    <Tap
      testID="advisory-line"
      aria-label={spoken(count, text)}
      onPress={() => router.push(links.advisories(first))}
      style={styles.line}
    >
      <TriangleAlert size={15} color={warning} />
      <Text
        variant="caption"
        tone="warning"
        numberOfLines={largeText ? undefined : MOST_TEXT_LINES}
        style={styles.words}
      >
        {shown.length > 1 && (
          <Text variant="tag" tone="warning">{`${count}: `}</Text>
        )}
        {text}
      </Text>
      <ChevronRight size={15} color={warning} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  words: { flex: 1 },
});
