import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';
import { useListFoot } from './layout';

/** A long list that draws only the rows in view. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  // A browser measures a covered list's rows as empty, and would draw them all.
  // React's Activity will not do: FlashList crashes if its data then shrinks.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Freeze freeze={covered}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        // A phone's keyboard lies over the last rows. A browser makes room.
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        // New results start at the top, not beside a row that they kept.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useListFoot()}
        {...props}
      />
    </Freeze>
  );
}
