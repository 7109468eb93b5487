import { metresBetween } from '@offline-transit/timetable/geo';
import type { Day } from '@offline-transit/timetable/time';
import { memoize } from 'es-toolkit';
import type { StopAlias } from '../compile/joined-feed';
import type { GtfsStop, ParentStation } from '../gtfs/stops';
import type { LinkedParents } from '../gtfs/transfers';
import { IdSpace } from './id-space';
import { MOVED_M, sameStops } from './same-stops';

/** The stops of a feed's editions, each once, as the latest to have it gives it. */
export class JoinedStops {
  readonly aliases = new Map<GtfsStop, StopAlias[]>();
  readonly linkedParents: LinkedParents = new Map();
  private readonly parents = new Map<string, ParentStation>();
  private readonly ids = new IdSpace();

  /** @param feed Its index among those built together. */
  constructor(private readonly feed: number) {}

  /** Adds an edition before those so far, and gives what its stops have become. */
  add(
    own: GtfsStop[],
    links: LinkedParents,
    startDay: Day,
    served: Pick<StopAlias, 'servedFrom' | 'servedUntil'>,
  ): Map<GtfsStop, GtfsStop> {
    const joined = sameStops(own, [...this.aliases.keys()]);
    const parents = new Map<ParentStation, ParentStation>();
    for (const [{ parent }, later] of joined) {
      if (!parent || !later.parent || parents.has(parent)) continue;
      parents.set(parent, later.parent);
    }
    const parentOf = memoize(
      (parent: ParentStation) => this.parentFor(parent, startDay),
      { cache: parents },
    );

    for (const each of own) {
      const { id, name, translations, code, parent: ownParent } = each;
      const parent = ownParent && parentOf(ownParent);
      const stop =
        joined.get(each) ?? this.entered({ ...each, parent }, startDay);
      joined.set(each, stop);
      const alias = {
        id: this.ids.claim(id, stop, startDay),
        parentId: parent && this.ids.claim(ownParent.id, parent, startDay),
        name,
        translations,
        code,
        ...served,
      };
      this.aliases.set(stop, [...(this.aliases.get(stop) ?? []), alias]);
    }
    for (const [ownParent, parent] of parents) {
      const linked = [...(links.get(ownParent) ?? [])].flatMap(
        (other) => parents.get(other) ?? [],
      );
      const known = this.linkedParents.get(parent) ?? [];
      this.linkedParents.set(parent, new Set([...known, ...linked]));
    }
    return joined;
  }

  /** For a parent station of which no stop is in a later edition. */
  private parentFor(own: ParentStation, startDay: Day): ParentStation {
    const later = this.parents.get(own.id);
    const isSame =
      own.position && later?.position
        ? metresBetween(own.position, later.position) <= MOVED_M
        : own.name === later?.name;
    const parent = later && isSame ? later : this.entered(own, startDay);
    this.parents.set(parent.id, parent);
    return parent;
  }

  private entered<T extends GtfsStop | ParentStation>(
    own: T,
    startDay: Day,
  ): T {
    const copy = { ...own, feed: this.feed };
    copy.id = this.ids.claim(own.id, copy, startDay);
    return copy;
  }
}
