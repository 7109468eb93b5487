import type { Service } from './header';
import { weekdayOf, type Day } from '../time/dates';

export function runsOn(service: Service, day: Day): boolean {
  if (service.removed.includes(day)) return false;
  const byWeekday =
    day >= service.firstDay &&
    day <= service.lastDay &&
    (service.weekdays & (1 << weekdayOf(day))) !== 0;
  return byWeekday || service.added.includes(day);
}
