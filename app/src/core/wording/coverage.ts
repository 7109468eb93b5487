import type { Feed } from '@offline-transit/timetable/format';

/** The feeds' agencies, each once. */
export function feedNames(feeds: readonly Feed[]): string {
  return [...new Set(feeds.map((feed) => feed.name))].join(', ');
}
