import { MODES, type Mode } from '@offline-transit/timetable/queries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted, sizeText, t } from '@/core/strings';
import { Button, Card, Inline, Section, Text } from '@/core/widgets';
import { DownloadStatus } from './download-status';
import {
  deleteMap,
  downloadMap,
  useMapState,
  usePublishedCheck,
  type MapState,
} from './map-state';

function summary({ saved, published, outdated }: MapState): string {
  if (saved) {
    return dotted(
      t('maps.downloaded'),
      sizeText(saved.sizeBytes),
      outdated && t('maps.outdated'),
    );
  }
  if (saved === undefined) return t('common.loading');
  if (published === null) return t('maps.unpublished');
  return dotted(
    t('maps.notDownloaded'),
    published && sizeText(published.sizeBytes),
  );
}

function MapDownload({ mode }: { mode: Mode }): ReactNode {
  const state = useMapState(mode);
  const { saved, published, outdated, busy } = state;
  const name = t(`maps.name.${mode}`);
  const button = (verb: 'download' | 'update' | 'delete'): ReactNode => (
    <Button
      small
      kind={verb === 'delete' ? 'danger' : 'primary'}
      label={t(`maps.${verb}`)}
      aria-label={t('maps.actionOn', { action: t(`maps.${verb}`), name })}
      onPress={() => void (verb === 'delete' ? deleteMap : downloadMap)(mode)}
    />
  );
  return (
    <Card>
      <Inline>
        <View style={styles.words}>
          <Text variant="heading">{name}</Text>
          <Text variant="secondary">{summary(state)}</Text>
        </View>
        {!busy && (
          <Inline style={styles.buttons}>
            {saved === null && published !== null && button('download')}
            {outdated && button('update')}
            {saved && button('delete')}
          </Inline>
        )}
      </Inline>
      <DownloadStatus mode={mode} state={state} />
    </Card>
  );
}

/** The part of Settings that downloads, updates and deletes system maps. */
export function MapDownloads(): ReactNode {
  usePublishedCheck();
  return (
    <Section title={t('maps.section')}>
      {MODES.map((mode) => (
        <MapDownload key={mode} mode={mode} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  buttons: { maxWidth: '100%' },
});
