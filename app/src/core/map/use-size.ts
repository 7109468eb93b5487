import type { Size } from '@offline-transit/timetable/drawing';
import { use, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Covered } from './covered';

const UNTIL_MEASURED: Size = { width: 360, height: 320 };

/** A view's size, and the `onLayout` that measures it. */
export function useSize(
  guess?: Size,
): [Size, (event: LayoutChangeEvent) => void] {
  const { bottom } = use(Covered);
  const [size, setSize] = useState(
    guess ?? { ...UNTIL_MEASURED, height: UNTIL_MEASURED.height + bottom },
  );
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      const { width, height } = layout;
      // A browser measures a covered screen as empty.
      if (width > 0 && height > 0) setSize({ width, height });
    },
  ];
}
