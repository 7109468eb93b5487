import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { LIFTED, space, useTextScale } from '@/core/theme';
import { ModeSwitch, Segments } from '@/core/widgets';
import { SettingsButton } from '../parts/tab-header';

export type MapKind = 'system' | 'street';

const KINDS_WIDTH = 160;

/** The mode, the kind of map and the gear, in one row where they fit. */
export function MapHeader({
  kind,
  onKind,
  hasStreets,
}: {
  kind: MapKind;
  onKind(kind: MapKind): void;
  hasStreets: boolean;
}): ReactNode {
  const flexBasis = KINDS_WIDTH * useTextScale();
  return (
    <View style={styles.row}>
      <View style={styles.choices}>
        <ModeSwitch small style={LIFTED} />
        <Segments
          label={t('maps.view')}
          options={[
            { value: 'system', label: t('maps.system') },
            {
              value: 'street',
              label: t(hasStreets ? 'maps.street' : 'maps.stops'),
            },
          ]}
          value={kind}
          onChange={onKind}
          style={[LIFTED, { flexBasis, flexGrow: 1, flexShrink: 1 }]}
        />
      </View>
      <SettingsButton ground="raised" style={LIFTED} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  choices: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
