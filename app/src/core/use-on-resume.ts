import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `work` on mounting, and each time that the app comes to the front. */
export function useOnResume(work: () => unknown): void {
  useEffect(() => {
    work();
    const resumes = AppState.addEventListener('change', (state) => {
      if (state === 'active') work();
    });
    return () => resumes.remove();
  }, [work]);
}
