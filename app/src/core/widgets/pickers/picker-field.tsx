import { twoDigits, type WallTime } from '@offline-transit/timetable';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { spoken, t } from '@/core/strings';
import { useColors } from '@/core/theme';
import { useClockFace } from '@/core/time';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { Tap } from '../tap';
import type { PickerFieldProps } from './picker-field-props';

type Kind = PickerFieldProps['kind'];

/** Dates sit at noon, and times on a day on which no zone moved its clocks. */
function toDeviceDate(kind: Kind, { date, minutes }: WallTime): Date {
  if (kind === 'time') return new Date(2001, 0, 17, 0, minutes);
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

function fromDeviceDate(kind: Kind, old: WallTime, picked: Date): WallTime {
  if (kind === 'time') {
    return { ...old, minutes: picked.getHours() * 60 + picked.getMinutes() };
  }
  const month = twoDigits(picked.getMonth() + 1);
  const day = twoDigits(picked.getDate());
  return { ...old, date: `${picked.getFullYear()}-${month}-${day}` };
}

/** Opens the system's date or time picker. */
export function PickerField({
  kind,
  label,
  text,
  value,
  onChange,
  style,
  children,
}: PickerFieldProps): ReactNode {
  const { is24Hour } = useClockFace();
  const colors = useColors();
  // Held from opening, so that the minute's tick cannot turn the wheels.
  const [draft, setDraft] = useState<Date>();
  const close = (): void => setDraft(undefined);
  const choose = (picked: Date): void => {
    close();
    onChange(fromDeviceDate(kind, value, picked));
  };
  const open = (): void => {
    const start = toDeviceDate(kind, value);
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode: kind,
      value: start,
      is24Hour,
      onValueChange: (_, picked) => choose(picked),
    });
  };
  return (
    <>
      <Tap aria-label={spoken(label, text)} onPress={open} style={style}>
        {children}
      </Tap>
      {draft && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            mode={kind}
            display={kind === 'date' ? 'inline' : 'spinner'}
            value={draft}
            accentColor={colors.green}
            onValueChange={(_, picked) => setDraft(picked)}
            style={{ alignSelf: 'center' }}
          />
          <Button
            kind="primary"
            label={t('common.done')}
            onPress={() => choose(draft)}
          />
        </Sheet>
      )}
    </>
  );
}
