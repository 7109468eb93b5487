import type { Mode } from '@offline-transit/timetable/queries';
import MapIcon from 'lucide-react-native/icons/map';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { downloadBytes } from '@/core/download';
import { Covered, ZoomableImage } from '@/core/map';
import { sizeText, t } from '@/core/strings';
import { radius, space, themedStyles } from '@/core/theme';
import { Banner, EmptyState } from '@/core/widgets';
import { DownloadStatus } from './download-status';
import { downloadMap, useMapState, usePublishedCheck } from './map-state';

/** The mode's downloaded picture, or the way to get it. */
export function SystemMap({ mode }: { mode: Mode }): ReactNode {
  usePublishedCheck();
  const styles = useStyles();
  const { top } = use(Covered);
  const inset = useSafeAreaInsets().top;
  const state = useMapState(mode);
  const { saved, published, outdated, busy } = state;
  const name = t(`maps.name.${mode}`);
  const onPress = (): void => void downloadMap(mode);
  if (saved === undefined) return null;

  if (!saved) {
    const label = published
      ? t('maps.downloadSized', { size: sizeText(downloadBytes(published)) })
      : t('maps.download');
    return (
      <ScrollView contentContainerStyle={[styles.absent, { paddingTop: top }]}>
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
      <ZoomableImage
        key={saved.name}
        uri={saved.uri}
        width={saved.width}
        height={saved.height}
        focus={saved.focus}
        label={name}
      />
      {/* The picture is white, and the status bar may be too. */}
      <View style={[styles.statusBar, { height: inset }]} />
      {outdated && (
        <View style={[styles.update, { top }]}>
          {!busy && (
            <Banner
              text={t('maps.outdated')}
              action={{ label: t('maps.update'), onPress }}
            />
          )}
          <DownloadStatus state={state} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  absent: { flexGrow: 1, justifyContent: 'center', padding: space.m },
  statusBar: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.ground,
  },
  update: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
    gap: space.s,
  },
}));
