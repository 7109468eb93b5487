import type { Mode } from '@offline-transit/timetable/queries';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ZoomableImage } from '@/core/map';
import { sizeText, t } from '@/core/strings';
import { space } from '@/core/theme';
import { Banner, EmptyState } from '@/core/widgets';
import { DownloadStatus } from './download-status';
import { downloadMap, useMapState, usePublishedCheck } from './map-state';

/** The mode's downloaded picture, or the way to get it. */
export function SystemMap({ mode }: { mode: Mode }): ReactNode {
  usePublishedCheck();
  const state = useMapState(mode);
  const { saved, published, outdated, busy } = state;
  const name = t(`maps.name.${mode}`);
  const onPress = (): void => void downloadMap(mode);
  if (saved === undefined) return null;

  if (!saved) {
    const label = published
      ? t('maps.downloadSized', { size: sizeText(published.sizeBytes) })
      : t('maps.download');
    return (
      <ScrollView contentContainerStyle={styles.absent}>
        <EmptyState
          icon={MapIcon}
          title={name}
          text={t(published === null ? 'maps.unpublished' : 'maps.absent')}
          actions={[published !== null && !busy && { label, onPress }]}
        />
        <DownloadStatus state={state} />
      </ScrollView>
    );
  }
  return (
    <>
      {outdated && (
        <View style={styles.update}>
          {!busy && (
            <Banner
              text={t('maps.outdated')}
              action={{ label: t('maps.update'), onPress }}
            />
          )}
          <DownloadStatus state={state} />
        </View>
      )}
      <ZoomableImage
        key={saved.name}
        uri={saved.uri}
        width={saved.width}
        height={saved.height}
        label={name}
      />
    </>
  );
}

const styles = StyleSheet.create({
  absent: { flexGrow: 1, justifyContent: 'center', padding: space.m },
  update: { paddingHorizontal: space.m, paddingBottom: space.s, gap: space.s },
});
