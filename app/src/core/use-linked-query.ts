import type { Timetable } from '@offline-transit/timetable/queries';
import { mapValues } from 'es-toolkit/object/mapValues';
import { useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  useInstalledMeta,
  useTimetableQuery,
  type TimetableQuery,
} from '@/core/database';

/** Takes the place of an id that a sync ended, since another may now have it. */
const GONE = 'no-longer-served';

type Ids = Partial<Record<string, string>>;

/** What some of a screen's parameters stand for. */
export interface Linked<T> {
  /** Those parameters, which hold in one schedule alone. */
  ids: Ids;
  find(timetable: Timetable): Promise<T | undefined>;
  /** Finds what an earlier schedule gave, whatever its ids are now. */
  rematch(timetable: Timetable, earlier: T): Promise<T | undefined>;
  idsOf(found: T): Ids;
}

/** What a link gave in the schedule with this checksum. */
interface Meaning<T> {
  link: string;
  sha256: string;
  found: T | null;
}

/** By a route's parameters, which the browser's Back restores as they were. */
const pastMeanings = new WeakMap<object, Map<string, Meaning<unknown>>>();

/** What the link last meant on this screen, and the way to note a new meaning. */
function useMeaning<T>(
  link: string,
): [Meaning<T> | undefined, (meaning: Meaning<T>) => void] {
  const { params } = useRoute();
  const [latest, setLatest] = useState<Meaning<T>>();
  useEffect(() => {
    if (!params || latest?.link !== link) return;
    const own = pastMeanings.get(params) ?? new Map();
    pastMeanings.set(params, own.set(link, latest));
  }, [params, link, latest]);
  if (latest?.link === link) return [latest, setLatest];
  const past = (params && pastMeanings.get(params)?.get(link)) as typeof latest;
  // Held here, it outlives a change to another of the parameters.
  if (past) setLatest(past);
  return [past, setLatest];
}

/**
 * Reads what the screen's link names. After a sync it gives the same thing in
 * the new schedule, and rewrites the link to match.
 *
 * @param key With all else that `find` depends on.
 */
export function useLinkedQuery<T>(
  key: [name: string, ...unknown[]],
  { ids, find, rematch, idsOf }: Linked<T>,
): TimetableQuery<T> {
  // The router's own `setParams` reaches only the screen on top.
  const navigation = useNavigation<{ setParams(ids: Ids): void }>();
  const { sha256 } = useInstalledMeta();
  const link = JSON.stringify(ids);
  const [meant, setMeant] = useMeaning<T>(link);
  const earlier = meant && meant.sha256 !== sha256 ? meant.found : null;
  const query = useTimetableQuery(
    [...key, link, earlier && meant?.sha256],
    (timetable) => (earlier ? rematch(timetable, earlier) : find(timetable)),
  );

  const found = query.isPlaceholderData ? undefined : query.data;
  const nextLink =
    earlier && found !== undefined
      ? JSON.stringify({
          ...mapValues(ids, () => GONE),
          ...(found && idsOf(found)),
        })
      : link;
  if (found !== undefined && found !== meant?.found && nextLink === link) {
    setMeant({ link, sha256, found });
  }
  useEffect(() => {
    if (nextLink !== link) navigation.setParams(JSON.parse(nextLink));
  }, [navigation, link, nextLink]);
  return query;
}
