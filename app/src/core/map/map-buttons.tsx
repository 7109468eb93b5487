import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { TOUCH_TARGET, space } from '@/core/theme';
import { IconButton } from '@/core/widgets';

/** The corner of the map that the buttons take. */
export const BUTTONS = {
  width: 3 * TOUCH_TARGET + 2 * space.s + space.m,
  height: TOUCH_TARGET + space.s,
};

export interface MapButtonsProps {
  /** What an overlay covers of the map's foot. */
  bottom?: number;
  onZoom(factor: number): void;
  onRecenter(): void;
}

export function MapButtons({
  bottom = 0,
  onZoom,
  onRecenter,
}: MapButtonsProps): ReactNode {
  const buttons = [
    { icon: Minus, label: t('common.map.zoomOut'), onPress: () => onZoom(0.5) },
    { icon: Plus, label: t('common.map.zoomIn'), onPress: () => onZoom(2) },
    { icon: LocateFixed, label: t('common.map.recenter'), onPress: onRecenter },
  ];
  return (
    <View style={[styles.row, { bottom: bottom + space.s }]}>
      {buttons.map((button) => (
        <IconButton
          key={button.label}
          {...button}
          ground="raised"
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: space.m,
    flexDirection: 'row',
    gap: space.s,
  },
  button: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.22)' },
});
