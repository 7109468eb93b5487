import { editionId } from '@offline-transit/timetable/format';
import type { Day } from '@offline-transit/timetable/time';

/**
 * What a feed's ids of one kind mean. Editions are entered from the latest back,
 * so the latest keeps an id that two use for different things.
 */
export class IdSpace {
  private readonly meanings = new Map<
    string,
    // A station that trips call at is both a stop and its parent.
    { startDay: Day; things: Set<object> }
  >();

  /** The id by which the edition that starts on `startDay` can know `thing`. */
  claim(id: string, thing: object, startDay: Day): string {
    const meaning = this.meanings.get(id) ?? { startDay, things: new Set() };
    this.meanings.set(id, meaning);
    if (meaning.startDay === startDay) meaning.things.add(thing);
    return meaning.things.has(thing) ? id : editionId(id, startDay);
  }
}
