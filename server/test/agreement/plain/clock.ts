const formats = new Map<string, Intl.DateTimeFormat>();
const moments = new Map<string, number>();

/** `YYYY-MM-DD HH:MM` on the zone's clocks, at so many seconds since 1970. */
export function wallClock(timeZone: string, at: number) {
  if (!formats.has(timeZone)) {
    const style = { dateStyle: 'short', timeStyle: 'short' } as const;
    formats.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', { timeZone, ...style }),
    );
  }
  return formats.get(timeZone)!.format(at * 1000);
}

/** The first moment at which the zone's clocks show this time or a later one. */
export function momentOf(timeZone: string, date: string, time: string) {
  const wanted = `${date} ${time}`;
  const key = `${timeZone} ${wanted}`;
  if (!moments.has(key)) {
    let at = Date.parse(`${date}T${time}Z`) / 1000 - 15 * 3600;
    while (wallClock(timeZone, at) < wanted) at += 15 * 60;
    while (wallClock(timeZone, at - 60) >= wanted) at -= 60;
    moments.set(key, at);
  }
  return moments.get(key)!;
}

export const serviceDayStart = (timeZone: string, date: string) =>
  momentOf(timeZone, date, '12:00') - 12 * 3600;

export function shiftDate(date: string, days: number) {
  const moved = new Date(date);
  moved.setUTCDate(moved.getUTCDate() + days);
  return moved.toISOString().slice(0, 10);
}

/** Seconds for GTFS's `H:MM:SS`, or undefined where it is blank. */
export function secondsOf(time: string | undefined) {
  if (!time) return undefined;
  const [hours, minutes, seconds] = time.split(':');
  return +hours * 3600 + +minutes * 60 + +seconds;
}
