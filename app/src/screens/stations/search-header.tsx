import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { t } from '@/core/strings';
import { LIFTED, space, useTextScale } from '@/core/theme';
import { ModeSwitch, SearchCard } from '@/core/widgets';
import { SettingsButton, TabHeader } from '../parts/tab-header';

/** What the search, the mode switch and the gear need to share a row. */
const ONE_ROW_WIDTH = 340;

/** The search, with the mode switch and the gear in its row where they fit. */
export function SearchHeader({
  text,
  onChange,
  overMap,
}: {
  text: string;
  onChange(text: string): void;
  overMap: boolean;
}): ReactNode {
  const oneRow = useWindowDimensions().width / useTextScale() >= ONE_ROW_WIDTH;
  const lifted = overMap && LIFTED;
  return (
    <>
      {!oneRow && <TabHeader />}
      <View style={styles.row}>
        <SearchCard
          label={t('nearest.search')}
          value={text}
          onChange={onChange}
          style={[styles.search, lifted]}
        >
          {oneRow && <ModeSwitch small />}
        </SearchCard>
        {/* Typed text needs its room. */}
        {oneRow && text === '' && (
          <SettingsButton ground={overMap ? 'raised' : 'card'} style={lifted} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  search: { flex: 1 },
});
