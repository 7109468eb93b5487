import { addDays } from '@offline-transit/timetable/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/core/strings';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useColors,
} from '@/core/theme';
import { dayText, useTimeFormatter, type Moment } from '@/core/time';
import { IconButton } from '../button';
import { Inline } from '../layout';
import { Text } from '../text';
import { PickerField } from './picker-field';

function dateLabel({ date, today }: Moment): string {
  if (date === today) return t('time.today');
  const year = date.slice(0, 4);
  return today.startsWith(year) ? dayText(date) : `${dayText(date)} ${year}`;
}

/** Steps or picks the date and, unless `dateOnly`, picks the time. */
export function MomentPicker({
  moment,
  dateOnly,
}: {
  moment: Moment;
  dateOnly?: boolean;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const format = useTimeFormatter();
  const date = dateLabel(moment);
  const time = moment.isNow ? t('time.now') : format.timeOfDay(moment.minutes);
  const step = (days: number): void =>
    moment.setDate(addDays(moment.date, days));
  return (
    <Inline gap={6}>
      <View style={[styles.pill, styles.date]}>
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
          style={[styles.field, styles.dateField]}
        >
          <Text variant="label" style={styles.dateText}>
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
      {!dateOnly && (
        <PickerField
          kind="time"
          label={t('time.time')}
          text={time}
          value={moment}
          onChange={(picked) => moment.setMinutes(picked.minutes)}
          style={[styles.pill, styles.field, styles.time]}
        >
          <Clock size={16} color={colors.secondary} />
          <Text variant="label" tabular>
            {time}
          </Text>
        </PickerField>
      )}
      {!moment.isNow && (
        <IconButton
          icon={RotateCcw}
          label={t(dateOnly ? 'time.backToToday' : 'time.backToNow')}
          ground="card"
          onPress={moment.reset}
        />
      )}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  field: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  date: { flexGrow: 3, maxWidth: '100%' },
  dateField: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET },
  dateText: { textAlign: 'center' },
  time: { flexGrow: 1, gap: 6, paddingHorizontal: space.s + 2 },
}));
