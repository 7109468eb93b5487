import type { WallTime } from '@offline-transit/timetable/time';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { spoken, t } from '@/core/strings';
import { useColors } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { Tap } from '../tap';
import type { PickerFieldProps } from './picker-field-props';

// Hermes and the system disagree on local time after the phone changes zone,
// and on past dates. So a wall time crosses between them as if it were in GMT.
const PICKER_ZONE = 'GMT';
const MINUTE_MS = 60_000;

const toPicker = ({ date, minutes }: WallTime): Date =>
  new Date(Date.parse(`${date}T00:00:00Z`) + minutes * MINUTE_MS);

const fromPicker = (picked: Date): WallTime => ({
  date: picked.toISOString().slice(0, 10),
  minutes: picked.getUTCHours() * 60 + picked.getUTCMinutes(),
});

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
  const { is24Hour } = useTimeFormatter();
  const colors = useColors();
  // Held from opening, so that the minute's tick cannot turn the wheels.
  const [draft, setDraft] = useState<Date>();
  const close = (): void => setDraft(undefined);
  const choose = (picked: Date): void => {
    close();
    onChange(fromPicker(picked));
  };
  const open = (): void => {
    const start = toPicker(value);
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode: kind,
      value: start,
      timeZoneName: PICKER_ZONE,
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
            timeZoneName={PICKER_ZONE}
            accentColor={colors.accent}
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
