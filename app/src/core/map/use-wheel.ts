import type { Pixel } from '@offline-transit/timetable/drawing';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

const PIXELS_TO_DOUBLE = 240;
const REST_MS = 120;

/** A ref for the view that a mouse wheel zooms, in a browser. */
export function useWheel(
  onZoom: (factor: number, at: Pixel) => void,
  onRest: () => void,
): RefObject<View | null> {
  const ref = useRef<View>(null);
  const zoom = useEffectEvent(onZoom);
  const rest = useEffectEvent(onRest);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = ref.current as unknown as HTMLElement;
    let timer: ReturnType<typeof setTimeout>;
    const turn = (event: WheelEvent): void => {
      event.preventDefault();
      const box = element.getBoundingClientRect();
      zoom(2 ** (-event.deltaY / PIXELS_TO_DOUBLE), {
        x: event.clientX - box.left,
        y: event.clientY - box.top,
      });
      clearTimeout(timer);
      timer = setTimeout(() => rest(), REST_MS);
    };
    element.addEventListener('wheel', turn, { passive: false });
    return () => {
      clearTimeout(timer);
      element.removeEventListener('wheel', turn);
    };
  }, []);
  return ref;
}
