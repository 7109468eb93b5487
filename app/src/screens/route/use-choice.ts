import type {
  Journey,
  Mode,
  Timetable,
} from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTimetable } from '@/core/database';
import { useLinkParams } from '@/core/use-link-params';

interface Choice {
  /** Changes with anything that the rider asks for, but not with the clock. */
  search: string;
  journey: Journey | undefined;
  choose(journey: Journey | undefined): void;
}

/**
 * The journey that the rider has opened. It stays once it has left, and goes
 * with a new search, a sync, or a link that opens Route afresh.
 */
export function useChoice(mode: Mode): Choice {
  const timetable = useTimetable();
  const { from, to, date, time, view } = useLinkParams();
  const search = JSON.stringify([from, to, mode, date, time]);
  const [chosen, setChosen] = useState<{
    journey: Journey;
    search: string;
    timetable: Timetable;
  }>();
  if (chosen && (chosen.search !== search || chosen.timetable !== timetable)) {
    setChosen(undefined);
  }
  return {
    search,
    journey: view ? chosen?.journey : undefined,
    choose(journey) {
      setChosen(journey && { journey, search, timetable });
      router.setParams({ view: journey && 'trip' });
    },
  };
}
