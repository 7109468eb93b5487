import {
  groupsLeaving,
  onlyLine,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { t } from '@/core/strings';
import { TOUCH_TARGET, radius, themedStyles } from '@/core/theme';
import { LineChip, Segments, Tap, Text } from '@/core/widgets';
import { lineName, withVia } from '@/core/wording';
import type { LineChoice } from '../domain/line-filter';

interface FilterProps {
  stopCalls: StopCalls;
  choice: LineChoice;
  /** Offers neither "All" nor "Both". */
  single: boolean;
  onChoose(choice: LineChoice): void;
}

const BOTH = 2;

/** The stop's lines and, once one is chosen, its directions. */
export function LineFilter(props: FilterProps): ReactNode {
  return (
    <>
      {props.stopCalls.lines.length > 1 && (
        <Lines key={String(props.single)} {...props} />
      )}
      <Directions {...props} />
    </>
  );
}

function Lines({
  stopCalls,
  choice,
  single,
  onChoose,
}: FilterProps): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  // The neighbour before it stays in view, to show that there are more.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, layout.x - 2 * TOUCH_TARGET),
      animated: false,
    });
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={t('schedule.lineFilter')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.options}
    >
      {[...(single ? [] : [undefined]), ...stopCalls.lines].map((line) => (
        <Tap
          key={line?.row ?? 'all'}
          role="radio"
          aria-checked={line === choice.line}
          aria-label={line && lineName(line)}
          onPress={() => onChoose({ line })}
          onLayout={line === choice.line ? reveal : undefined}
          style={[styles.option, line === choice.line && styles.chosen]}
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

function Directions({
  stopCalls,
  choice,
  single,
  onChoose,
}: FilterProps): ReactNode {
  const [only, other] = stopCalls.lines;
  const { line = other ? undefined : only, direction = BOTH } = choice;
  const groups = line ? groupsLeaving(onlyLine(stopCalls, line)) : [];
  const options = uniqBy(groups, (group) => group.direction).map((usual) => ({
    value: usual.direction,
    label: withVia(usual.place, usual.via),
  }));
  if (options.length < 2) return null;
  const both = { value: BOTH, label: t('schedule.bothDirections') } as const;
  return (
    <Segments
      label={t('lines.direction')}
      options={single ? options : [both, ...options]}
      value={direction}
      onChange={(next) =>
        onChoose({ line, direction: next === BOTH ? undefined : next })
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  options: { gap: 2, paddingRight: 2 },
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
