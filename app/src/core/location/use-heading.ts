import { useEffect, useState } from 'react';
import { locationSource } from './domain/location';
import { useInView } from './use-in-view';

/** Degrees that the phone must turn before the heading does. */
const STEP = 5;

/** Degrees from north that the phone points to, where that is known. */
export function useHeading(): number | null {
  const inView = useInView();
  const [heading, setHeading] = useState<number | null>(null);
  useEffect(() => {
    if (!inView) return;
    const unwatch = locationSource
      .get()
      .watchHeading?.((degrees) =>
        setHeading(degrees && Math.round(degrees / STEP) * STEP),
      );
    return () => {
      unwatch?.();
      setHeading(null);
    };
  }, [inView]);
  return heading;
}
