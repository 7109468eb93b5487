import { Stack, router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { lastTab } from './last-tab';

// The tabs already lie under every link. A redirect would stack a second set.
const showLastTab = (): void => router.dismissTo(`/${lastTab()}`);

/** Where a plain launch arrives. It gives way to the tab last used at once. */
export function HomeScreen(): ReactNode {
  useFocusEffect(showLastTab);
  return <Stack.Screen options={{ animation: 'none' }} />;
}
