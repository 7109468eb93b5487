import { useEffect } from 'react';
import { create } from 'zustand';
import { deviceLocation } from '../data/device-location';

const STEP_DEGREES = 5;

/** A store, so that a turn of the phone redraws the arrows alone. */
export const useHeading = create<{ degrees: number | null }>(() => ({
  degrees: null,
}));

export function useCompass(on: boolean): void {
  useEffect(() => {
    if (!on) return;
    const unwatch = deviceLocation.watchHeading?.((degrees) =>
      useHeading.setState({
        degrees: degrees && Math.round(degrees / STEP_DEGREES) * STEP_DEGREES,
      }),
    );
    return () => {
      unwatch?.();
      useHeading.setState({ degrees: null });
    };
  }, [on]);
}
