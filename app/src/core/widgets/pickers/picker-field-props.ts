import type { WallTime } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Pickers trade plain dates and times, so no device zone can shift them. */
export interface PickerFieldProps {
  kind: 'date' | 'time';
  /** What the field is spoken as. */
  label: string;
  /** Its value in words. */
  text: string;
  value: WallTime;
  onChange(value: WallTime): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
