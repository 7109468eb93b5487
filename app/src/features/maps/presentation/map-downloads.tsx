import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { downloadBytes } from '@/core/download';
import { dotted, sizeText, t } from '@/core/strings';
import { TOUCH_TARGET } from '@/core/theme';
import { useTapPause } from '@/core/use-tap-pause';
import { Button, Card, Inline, Section, Text } from '@/core/widgets';
import { MAP_IDS } from '../domain/map-workflows';
import type { MapId } from '../domain/published-maps';
import { DownloadStatus } from './download-status';
import {
  deleteMap,
  downloadMap,
  useMapState,
  usePublishedCheck,
  type MapState,
} from './map-state';

const VERBS = {
  download: { act: downloadMap, kind: 'primary' },
  update: { act: downloadMap, kind: 'primary' },
  cancel: { act: deleteMap, kind: 'link' },
  delete: { act: deleteMap, kind: 'danger' },
} as const;

function summary(state: MapState): string {
  const { saved, published, outdated, waiting, progress } = state;
  if (progress) return t('maps.downloading');
  if (waiting) return t('maps.waiting');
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
    published && sizeText(downloadBytes(published)),
  );
}

function MapDownload({ id }: { id: MapId }): ReactNode {
  const state = useMapState(id);
  const [paused, pause] = useTapPause();
  const { saved, published, outdated, waiting, busy } = state;
  // Many operators publish no street map, which is nothing to tell riders.
  if (id === 'streets' && published === null && !saved) return null;

  const name = t(`maps.name.${id}`);
  const button = (verb: keyof typeof VERBS): ReactNode => (
    <Button
      small
      kind={VERBS[verb].kind}
      label={t(`maps.${verb}`)}
      aria-label={t('maps.actionOn', { action: t(`maps.${verb}`), name })}
      onPress={() => {
        pause();
        void VERBS[verb].act(id);
      }}
    />
  );
  return (
    <Card>
      <Inline>
        <View style={styles.words}>
          <Text variant="heading">{name}</Text>
          <Text variant="secondary">{summary(state)}</Text>
        </View>
        {!busy && !paused && (
          <Inline style={styles.buttons}>
            {saved === null && published !== null && button('download')}
            {outdated && button('update')}
            {saved ? button('delete') : waiting && button('cancel')}
          </Inline>
        )}
      </Inline>
      <DownloadStatus state={state} />
    </Card>
  );
}

/** The part of Settings that downloads, updates and deletes maps. */
export function MapDownloads(): ReactNode {
  usePublishedCheck();
  return (
    <Section title={t('maps.section')}>
      {MAP_IDS.map((id) => (
        <MapDownload key={id} id={id} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, gap: 2, minHeight: TOUCH_TARGET },
  buttons: { maxWidth: '100%' },
});
