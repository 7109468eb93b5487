import type { Size } from '@offline-transit/timetable/drawing';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const UNTIL_MEASURED: Size = { width: 360, height: 320 };

/** A view's size, and the `onLayout` that measures it. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(UNTIL_MEASURED);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      const { width, height } = layout;
      // A browser measures a covered screen as empty.
      if (width > 0 && height > 0) setSize({ width, height });
    },
  ];
}
