import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { downloadBytes } from '@/core/download';
import { dotted, sizeText, t } from '@/core/strings';
import { dateText, dayText } from '@/core/time';
import type { BannerProps } from '@/core/widgets';
import { feedNames } from '@/core/wording';
import type { Standing } from '../domain/standing';
import type { Outlook } from './sync-state';

export const NEWER: BannerProps = {
  kind: 'good',
  icon: Download,
  title: t('sync.newer'),
};

export function standingWords(standing: Standing): BannerProps | undefined {
  const kind = 'warning';
  switch (standing.kind) {
    case 'good':
      return undefined;
    case 'notToday':
      return { kind, title: t('sync.notToday') };
    case 'outdated': {
      const text = t('sync.outdatedSince', { date: dateText(standing.date) });
      return { kind, title: t('sync.outdated'), text };
    }
    default: {
      const date = dayText(standing.date);
      const title = t(`sync.${standing.kind}`, { date });
      return { kind, icon: CalendarClock, title };
    }
  }
}

/** What the backend's latest answer means for the rider. */
export function answerWords(
  { standing, newer, refusal, appTooOld }: Outlook,
  synced: boolean,
): BannerProps {
  if (appTooOld) {
    const text = t('failures.appTooOld');
    return { kind: 'warning', title: t('sync.newer'), text };
  }
  if (newer) {
    const date = dateText(newer.publishedAt);
    const size = sizeText(downloadBytes(newer));
    return { ...NEWER, text: dotted(t('sync.published', { date }), size) };
  }
  if (refusal) {
    const names = 'feeds' in refusal ? feedNames(refusal.feeds) : '';
    const text = t(`sync.refusals.${refusal.kind}`, { names });
    return { title: t('sync.kept'), text };
  }
  if (!synced && standing.kind !== 'good') return { title: t('sync.noNewer') };
  const title = t(synced ? 'sync.synced' : 'sync.upToDate');
  return { kind: 'good', icon: CircleCheck, title };
}
