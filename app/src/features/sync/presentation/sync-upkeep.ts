import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { copyDetails, failureMessage } from '@/core/failures';
import { links } from '@/core/links';
import { showNotice } from '@/core/notice';
import { sentences, t } from '@/core/strings';
import { useOnResume } from '@/core/use-on-resume';
import { isBusy, type SyncState } from '../domain/sync-workflows';
import {
  forgetOutcome,
  keepCovered,
  tryAgain,
  useOutlook,
  useSyncState,
  type Outlook,
} from './sync-state';
import { answerWords } from './sync-words';

function tell(state: SyncState, outlook: Outlook): void {
  if (state.status !== 'failed' || state.failure.kind === 'appTooOld') {
    const { title, text } = answerWords(outlook, state.status === 'synced');
    return showNotice(sentences(title, text));
  }
  const { action, failure } = state;
  showNotice(
    sentences(t(`sync.${action}Failed`), failureMessage(failure)),
    copyDetails(failure.cause) ?? tryAgain(action),
  );
}

/**
 * Keeps the rider covered at launch and on resume, and tells them how a sync
 * ended wherever Settings does not.
 */
export function SyncUpkeep(): null {
  const outcome = useSyncState((state) =>
    state.status === 'idle' || isBusy(state) ? undefined : state,
  );
  const outlook = useOutlook();
  const inSettings = usePathname() === links.settings;
  const seen = useRef<SyncState>(undefined);
  useOnResume(keepCovered);
  useEffect(() => {
    if (inSettings) seen.current = outcome;
    if (inSettings || !outcome) return;
    if (outcome !== seen.current) tell(outcome, outlook);
    forgetOutcome();
  }, [outcome, outlook, inSettings]);
  return null;
}
