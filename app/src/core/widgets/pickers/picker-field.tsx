import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { spoken } from '@/core/strings';
import { Tap } from '../tap';
import type { PickerFieldProps } from './picker-field-props';
import { SystemPicker } from './system-picker';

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
  const [open, setOpen] = useState(false);
  // Left open over a link's screen, it would set that screen's time.
  useFocusEffect(useCallback(() => () => setOpen(false), []));
  return (
    <>
      <Tap
        aria-label={spoken(label, text)}
        onPress={() => setOpen(true)}
        style={style}
      >
        {children}
      </Tap>
      {open && (
        <SystemPicker
          kind={kind}
          label={label}
          start={value}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
