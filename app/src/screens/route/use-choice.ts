import type { Journey } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { useLinkParams } from '@/core/use-link-params';
import { useStateFor } from '@/core/use-state-for';

type Chosen = Journey | undefined;

/**
 * The journey that the rider has opened. It stays once it has left, and goes
 * with a new `question`, or a link that opens Route afresh.
 */
export function useChoice(
  question: string,
): [journey: Chosen, choose: (journey: Chosen) => void] {
  const { view } = useLinkParams();
  const [chosen, setChosen] = useStateFor<Chosen>(question, undefined);
  return [
    view ? chosen : undefined,
    (journey) => {
      setChosen(journey);
      router.setParams({ view: journey && 'trip' });
    },
  ];
}
