import { useRoute } from 'expo-router';

/**
 * The screen's parameters, as `links` gave them. The router's own hook decodes
 * them a second time, which turns an id such as `A%20B` into another.
 */
export function useLinkParams(): Partial<Record<string, string>> {
  const given = Object.entries(useRoute().params ?? {});
  return Object.fromEntries(
    given.filter(([, value]) => typeof value === 'string'),
  );
}
