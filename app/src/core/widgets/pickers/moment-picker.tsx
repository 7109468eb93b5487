import { addDays } from '@offline-transit/timetable/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { t } from '@/core/strings';
import {
  TOUCH_TARGET,
  radius,
  themedStyles,
  useColors,
  useTextScale,
} from '@/core/theme';
import { dayText, useTimeFormatter, type Moment } from '@/core/time';
import { IconButton } from '../button';
import { Inline } from '../layout';
import { Text } from '../text';
import { PickerField } from './picker-field';

/** Holds "Wed 28 Jan" or "12:30 PM". */
const WORDS_WIDTH = 76;

function dateLabel({ date, today }: Moment): string {
  if (date === today) return t('time.today');
  const year = date.slice(0, 4);
  return today.startsWith(year) ? dayText(date) : `${dayText(date)} ${year}`;
}

/**
 * Steps or picks the date and, unless `dateOnly`, picks the time. No width
 * depends on what is picked, so the arrows stay under the rider's thumb.
 */
export function MomentPicker({
  moment,
  dateOnly,
  untimed = t(moment.isNow ? 'time.now' : 'time.fromFirst'),
}: {
  moment: Moment;
  dateOnly?: boolean;
  /** What the time reads until one is picked. */
  untimed?: string;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const format = useTimeFormatter();
  const scale = useTextScale();
  const date = dateLabel(moment);
  const time = moment.link.time ? format.timeOfDay(moment.minutes) : untimed;
  const step = (days: number): void =>
    moment.setDate(addDays(moment.date, days));
  const words = { flexGrow: 1, flexShrink: 1, flexBasis: WORDS_WIDTH * scale };
  const beside = (buttons: number): ViewStyle => ({
    ...words,
    flexBasis: words.flexBasis + buttons * TOUCH_TARGET,
  });
  return (
    <Inline gap={6} style={styles.picker}>
      <View style={[styles.pill, beside(2)]}>
        <IconButton
          icon={ChevronLeft}
          label={t('time.previousDay')}
          ground="none"
          onPress={() => step(-1)}
        />
        <PickerField
          kind="date"
          label={t('time.date')}
          text={date}
          value={moment}
          onChange={(picked) => moment.setDate(picked.date)}
          style={[styles.field, words]}
        >
          <Text variant="label" style={styles.centred}>
            {date}
          </Text>
        </PickerField>
        <IconButton
          icon={ChevronRight}
          label={t('time.nextDay')}
          ground="none"
          onPress={() => step(1)}
        />
      </View>
      <View style={dateOnly ? styles.reset : [styles.pill, beside(1)]}>
        {!dateOnly && (
          <PickerField
            kind="time"
            label={t('time.time')}
            text={time}
            value={moment}
            onChange={(picked) => moment.setMinutes(picked.minutes)}
            style={[styles.field, words]}
          >
            {moment.isNow && <Clock size={16} color={colors.secondary} />}
            <Text variant="label" tabular>
              {time}
            </Text>
          </PickerField>
        )}
        {!moment.isNow && (
          <IconButton
            icon={RotateCcw}
            label={t(dateOnly ? 'time.backToToday' : 'time.backToNow')}
            ground={dateOnly ? 'card' : 'none'}
            onPress={moment.reset}
          />
        )}
      </View>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { alignItems: 'flex-start' },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.button,
  },
  centred: { textAlign: 'center' },
  reset: { width: TOUCH_TARGET },
}));
