import { MODES, type Mode } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { setMode, useMode } from '@/core/mode';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import { useTextScale } from '@/core/theme';
import type { Icon } from './icon';
import { VEHICLE_ICONS } from './line-chip';
import { Segments } from './segments';

const SMALL_WIDTH = 104;

export const MODE_ICONS: Record<Mode, Icon> = {
  rail: VEHICLE_ICONS.tram,
  bus: VEHICLE_ICONS.bus,
};

/** "Show Bus", for where a mode has nothing to list. */
export function otherModeAction(mode: Mode): Action {
  const other = mode === 'rail' ? 'bus' : 'rail';
  return {
    label: t('stations.switchMode', { mode: t(`common.mode.${other}`) }),
    onPress: () => setMode(other),
  };
}

export function ModeSwitch({
  small,
  style,
}: {
  /** Words alone, to fit inside a search card. */
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const width = SMALL_WIDTH * useTextScale();
  return (
    <Segments
      label={t('common.modeSwitch')}
      options={MODES.map((mode) => ({
        value: mode,
        label: t(`common.mode.${mode}`),
        icon: small ? undefined : MODE_ICONS[mode],
      }))}
      value={useMode()}
      onChange={setMode}
      style={[small && { width }, style]}
    />
  );
}
