import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/core/strings';
import { space, themedStyles, useCramped } from '@/core/theme';
import { Banner, Column, SYNC, type BannerProps } from '@/core/widgets';
import { isBusy, type SyncState } from '../domain/sync-workflows';
import { useOutlook, useSyncState, type Outlook } from './sync-state';
import { NEWER, standingWords } from './sync-words';

function updateWords(
  state: SyncState,
  newer: boolean,
): BannerProps | undefined {
  if (state.status === 'checking') return { title: t('sync.checking') };
  if (state.status !== 'downloading') return newer ? NEWER : undefined;
  const percent = Math.floor((100 * state.receivedBytes) / state.totalBytes);
  return { ...NEWER, title: t('sync.downloaded', { percent }) };
}

function lineWords(
  state: SyncState,
  { standing, newer }: Outlook,
): BannerProps | undefined {
  const update = updateWords(state, !!newer);
  // Where today has no times, the screens say so in their place.
  const warning = standing.kind !== 'notToday' && standingWords(standing);
  return warning ? { ...warning, text: update?.title ?? warning.text } : update;
}

/**
 * The one line about the schedule's age, with Sync. It lies under a screen, so
 * that nothing moves from beneath a finger when it appears.
 *
 * @param lowest Nothing else lies between it and the home bar.
 */
export function SyncLine({ lowest }: { lowest?: boolean }): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const cramped = useCramped();
  const state = useSyncState();
  const words = lineWords(state, useOutlook());
  if (!words) return null;
  const action = { ...SYNC, disabled: isBusy(state) };
  const insets = {
    paddingBottom: lowest ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View testID="sync-line" style={[styles.ground, insets]}>
      <Column style={styles.line}>
        <Banner
          {...words}
          text={cramped ? undefined : words.text}
          action={action}
        />
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.ground },
  line: { paddingHorizontal: space.s, paddingVertical: space.xs },
}));
