import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

export interface ChosenInView {
  list: RefObject<ScrollView | null>;
  onListLayout(event: LayoutChangeEvent): void;
  /** Takes where the chosen station lies in the list. */
  onChosenAt(stationId: string, y: number): void;
}

/** Scrolls to a station when it is chosen, and when the panel is lowered. */
export function useChosenInView(): ChosenInView {
  const list = useRef<ScrollView>(null);
  const chosen = useRef({ stationId: '', y: 0 });
  const listHeight = useRef(0);
  return {
    list,
    onListLayout({ nativeEvent: { layout } }) {
      if (layout.height < listHeight.current)
        list.current?.scrollTo({ y: chosen.current.y, animated: false });
      listHeight.current = layout.height;
    },
    onChosenAt(stationId, y) {
      if (stationId !== chosen.current.stationId) list.current?.scrollTo({ y });
      chosen.current = { stationId, y };
    },
  };
}
