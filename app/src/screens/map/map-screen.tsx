import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { links } from '@/core/links';
import { TransitMap, useStreets } from '@/core/map';
import { useMode } from '@/core/mode';
import { t } from '@/core/strings';
import { themedStyles } from '@/core/theme';
import { Banner, ScreenHead, Segments } from '@/core/widgets';
import { SystemMap } from '@/features/maps';
import { TabHeader } from '../parts/tab-header';

/** Unlike other screens it has no column: the map takes the whole window. */
export function MapScreen(): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const mode = useMode();
  const streets = useStreets();
  const [kind, setKind] = useState<'system' | 'street'>('system');
  return (
    <View
      role="main"
      style={[
        styles.ground,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.head}>
        <ScreenHead>
          <TabHeader />
          <Segments
            label={t('maps.view')}
            options={[
              { value: 'system', label: t('maps.system') },
              {
                value: 'street',
                label: t(
                  streets === 'unsupported' ? 'maps.stops' : 'maps.street',
                ),
              },
            ]}
            value={kind}
            onChange={setKind}
          />
          {kind === 'street' && streets === 'offline' && (
            <Banner text={t('maps.streetsOffline')} />
          )}
        </ScreenHead>
      </View>
      {kind === 'system' ? (
        <SystemMap key={mode} mode={mode} />
      ) : (
        <TransitMap
          mode={mode}
          onStationPress={({ id }) => router.push(links.station(id, mode))}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  head: { width: '100%', maxWidth: 720, alignSelf: 'center' },
}));
