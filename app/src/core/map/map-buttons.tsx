import type { Box } from '@offline-transit/timetable/drawing';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/core/strings';
import {
  LIFTED,
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
} from '@/core/theme';
import { IconButton } from '@/core/widgets';
import { Covered } from './covered';
import { KEY_HEIGHT } from './map-key';

/** The strip at the map's right edge that the buttons stand in. */
const BUTTONS_WIDTH = TOUCH_TARGET + space.s;

/** The corner that the buttons take of a map's open part. */
export function buttonsIn(open: Box, moved: boolean): Box {
  const height = (moved ? 3 : 2) * TOUCH_TARGET + space.xs;
  return {
    x: open.x + open.width - BUTTONS_WIDTH,
    y: open.y + open.height - height,
    width: BUTTONS_WIDTH,
    height,
  };
}

export interface MapButtonsProps {
  onZoom(factor: number): void;
  /** Absent while the map is known to be as it opened. */
  onRecenter?(): void;
}

export function MapButtons({ onZoom, onRecenter }: MapButtonsProps): ReactNode {
  const styles = useStyles();
  const { bottom } = use(Covered);
  return (
    <View style={[styles.column, { bottom: bottom + KEY_HEIGHT + space.xs }]}>
      {onRecenter && (
        <IconButton
          ground="none"
          icon={LocateFixed}
          label={t('common.map.recenter')}
          onPress={onRecenter}
        />
      )}
      <IconButton
        ground="none"
        icon={Plus}
        label={t('common.map.zoomIn')}
        onPress={() => onZoom(2)}
      />
      <IconButton
        ground="none"
        icon={Minus}
        label={t('common.map.zoomOut')}
        onPress={() => onZoom(0.5)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: {
    position: 'absolute',
    right: space.s,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
    ...LIFTED,
  },
}));
