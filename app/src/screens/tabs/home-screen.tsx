import { Stack, router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

// The tabs already lie under every link. A redirect would stack a second set.
const showLines = (): void => router.dismissTo('/lines');

/** Where a plain launch arrives. It gives way to Lines at once. */
export function HomeScreen(): ReactNode {
  useFocusEffect(showLines);
  return <Stack.Screen options={{ animation: 'none' }} />;
}
