import type { ReactNode } from 'react';
import { t } from '@/core/strings';
import { EmptyState, MODE_ICONS, otherModeAction } from '@/core/widgets';
import { Land } from './land';
import type { MapProps } from './map-props';

/** In place of a map that would be blank. */
export function NoStops({
  mode,
  style,
}: Pick<MapProps, 'mode' | 'style'>): ReactNode {
  return (
    <Land style={[{ justifyContent: 'center' }, style]}>
      <EmptyState
        icon={MODE_ICONS[mode]}
        title={t(`common.map.noStops.${mode}`)}
        actions={[otherModeAction(mode)]}
      />
    </Land>
  );
}
