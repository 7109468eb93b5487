import {
  clockText,
  isIsoDate,
  parseClock,
} from '@offline-transit/timetable/time';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/core/theme';
import type { PickerFieldProps } from './picker-field-props';

const OVERLAY: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own date or time input, unseen over the field. */
export function PickerField({
  kind,
  label,
  value,
  onChange,
  style,
  children,
}: PickerFieldProps): ReactNode {
  const { link } = useColors();
  const [keyboardFocus, setKeyboardFocus] = useState(false);
  const change = (text: string): void => {
    const minutes = parseClock(text);
    if (isIsoDate(text)) onChange({ ...value, date: text });
    else if (minutes !== undefined) onChange({ ...value, minutes });
  };
  return (
    <View style={[style, keyboardFocus && { boxShadow: `0 0 0 2px ${link}` }]}>
      {children}
      <input
        type={kind}
        aria-label={label}
        value={kind === 'date' ? value.date : clockText(value.minutes)}
        onChange={(event) => change(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onFocus={({ target }) =>
          setKeyboardFocus(target.matches(':focus-visible'))
        }
        onBlur={() => setKeyboardFocus(false)}
        style={OVERLAY}
      />
    </View>
  );
}
