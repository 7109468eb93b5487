import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useListFoot } from './layout';

/** A long list that draws only the rows in view. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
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
  );
}
