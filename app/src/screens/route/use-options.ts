import type { Mode } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { setMode, useBothModes, useMode } from '@/core/mode';
import { useLinkParams } from '@/core/use-link-params';
import { AIMS, type Aim } from '@/features/journeys';

export interface Options {
  aim: Aim;
  /** The rider's mode, or both where they have let the other in. */
  modes: Mode | 'all';
  setAim(aim: Aim): void;
  setModes(modes: Mode | 'all'): void;
}

/** What the link's `aim` and `mode` ask for. */
export function useOptions(): Options {
  const params = useLinkParams();
  const mode = useMode();
  return {
    aim: AIMS.find((aim) => aim === params.aim) ?? 'leave',
    modes: useBothModes() && params.mode === 'all' ? 'all' : mode,
    setAim: (aim) =>
      router.setParams({ aim: aim === 'leave' ? undefined : aim }),
    setModes(modes) {
      if (modes !== 'all') setMode(modes);
      router.setParams({ mode: modes === 'all' ? modes : undefined });
    },
  };
}
