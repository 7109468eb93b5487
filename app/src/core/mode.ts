import type { Mode } from '@offline-transit/timetable/queries';
import { useTimetable } from '@/core/database';
import { settingsStore } from '@/core/settings';
import { useLinkParams } from '@/core/use-link-params';

const useModeStore = settingsStore<{ mode: Mode | null }>('mode', {
  mode: null,
});

/** The rider's choice; until they make one, Rail where the metro has any. */
export function useMode(): Mode {
  const { lines } = useTimetable();
  const chosen = useModeStore((state) => state.mode);
  return (
    chosen ?? (lines.some((line) => line.mode === 'rail') ? 'rail' : 'bus')
  );
}

export function setMode(mode: Mode): void {
  useModeStore.setState({ mode });
}

/** The mode that the screen's link names, else the rider's. */
export function useLinkedMode(): Mode {
  const { mode } = useLinkParams();
  const chosen = useMode();
  return mode === 'rail' || mode === 'bus' ? mode : chosen;
}
