import type { Timetable } from '@offline-transit/timetable/queries';
import { mapValues } from 'es-toolkit/object/mapValues';
import { useNavigation } from 'expo-router';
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
  const [shown, setShown] = useState({ link, sha256, found: null as T | null });
  const synced = shown.link === link && shown.sha256 !== sha256;
  const earlier = synced ? shown.found : null;
  const query = useTimetableQuery(
    [...key, link, earlier && shown.sha256],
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
  const isNew = found !== shown.found || link !== shown.link;
  if (found !== undefined && isNew && nextLink === link) {
    setShown({ link, sha256, found });
  }
  useEffect(() => {
    if (nextLink !== link) navigation.setParams(JSON.parse(nextLink));
  }, [navigation, link, nextLink]);
  return query;
}
