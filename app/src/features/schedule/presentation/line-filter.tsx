import type { Line } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { t } from '@/core/strings';
import { TOUCH_TARGET, radius, themedStyles } from '@/core/theme';
import { LineChip, Tap, Text } from '@/core/widgets';
import { lineName } from '@/core/wording';

interface LineFilterProps {
  lines: readonly Line[];
  chosen: Line | undefined;
  onChoose(line: Line | undefined): void;
}

export function LineFilter({
  lines,
  chosen,
  onChoose,
}: LineFilterProps): ReactNode {
  const styles = useStyles();
  if (lines.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('schedule.lineFilter')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.options}
    >
      {[undefined, ...lines].map((line) => (
        <Tap
          key={line?.row ?? 'all'}
          role="radio"
          aria-checked={line === chosen}
          aria-label={line && lineName(line)}
          onPress={() => onChoose(line)}
          style={[styles.option, line === chosen && styles.chosen]}
        >
          {line ? (
            <LineChip line={line} />
          ) : (
            <Text variant="label">{t('schedule.allLines')}</Text>
          )}
        </Tap>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  options: { gap: 2 },
  option: {
    minWidth: TOUCH_TARGET + 4,
    minHeight: TOUCH_TARGET,
    padding: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.text },
}));
