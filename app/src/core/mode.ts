import { MODES, type Mode } from '@offline-transit/timetable/queries';
import { useTimetable } from '@/core/database';
import { settingsStore } from '@/core/settings';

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

/** Whether the metro has both rail and bus lines. */
export function useBothModes(): boolean {
  const { lines } = useTimetable();
  return MODES.every((mode) => lines.some((line) => line.mode === mode));
}

export function setMode(mode: Mode): void {
  useModeStore.setState({ mode });
}
