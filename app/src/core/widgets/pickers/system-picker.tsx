import type { WallTime } from '@offline-transit/timetable/time';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { t } from '@/core/strings';
import { useColors } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import { Button } from '../button';
import { Sheet } from '../sheet';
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

interface SystemPickerProps extends Pick<PickerFieldProps, 'kind' | 'label'> {
  /** Read once, so that the minute's tick cannot turn the wheels. */
  start: WallTime;
  onPick(picked: WallTime): void;
  onClose(): void;
}

function PickerDialog({
  kind,
  start,
  onPick,
  onClose,
}: SystemPickerProps): null {
  const { is24Hour } = useTimeFormatter();
  const pick = useEffectEvent((picked: Date) => onPick(fromPicker(picked)));
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: kind,
      value: toPicker(start),
      timeZoneName: PICKER_ZONE,
      is24Hour,
      onValueChange: (_, picked) => pick(picked),
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    open();
    // It rejects where the app has no window, and then the dialog is gone too.
    return () => void DateTimePickerAndroid.dismiss(kind).catch(() => {});
  }, [kind]);
  return null;
}

function PickerSheet({
  kind,
  label,
  start,
  onPick,
  onClose,
}: SystemPickerProps): ReactNode {
  const colors = useColors();
  const [draft, setDraft] = useState(() => toPicker(start));
  return (
    <Sheet
      title={label}
      onClose={onClose}
      foot={
        <Button
          kind="primary"
          label={t('common.done')}
          onPress={() => onPick(fromPicker(draft))}
        />
      }
    >
      <DateTimePicker
        mode={kind}
        display={kind === 'date' ? 'inline' : 'spinner'}
        value={draft}
        timeZoneName={PICKER_ZONE}
        accentColor={colors.accent}
        onValueChange={(_, picked) => setDraft(picked)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

/** The system's date or time picker, shown for as long as it is mounted. */
export const SystemPicker =
  Platform.OS === 'android' ? PickerDialog : PickerSheet;
