import { MODES, type Mode } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { setMode, useMode } from '@/core/mode';
import { t } from '@/core/strings';
import type { Icon } from './icon';
import { VEHICLE_ICONS } from './line-chip';
import { Segments } from './segments';

export const MODE_ICONS: Record<Mode, Icon> = {
  rail: VEHICLE_ICONS.tram,
  bus: VEHICLE_ICONS.bus,
};

export function ModeSwitch({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <Segments
      label={t('common.modeSwitch')}
      options={MODES.map((mode) => ({
        value: mode,
        label: t(`common.mode.${mode}`),
        icon: MODE_ICONS[mode],
      }))}
      value={useMode()}
      onChange={setMode}
      style={style}
    />
  );
}
