import type { Advisory } from '@offline-transit/timetable/contract';
import type { ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { t } from '@/core/strings';
import { useNow, useTimeFormatter } from '@/core/time';
import { Card, Inline, LineChips, Tag, Text } from '@/core/widgets';
import { affects, phaseOf } from '../domain/advisory';
import { periodText } from './advisory-words';

export function AdvisoryCard({ advisory }: { advisory: Advisory }): ReactNode {
  const lines = useTimetable().lines.filter((line) => affects(advisory, line));
  const format = useTimeFormatter();
  const phase = phaseOf(advisory, useNow());
  return (
    <Card testID="advisory">
      <Text variant="heading" role="heading" aria-level={2}>
        {advisory.title}
      </Text>
      <LineChips lines={lines} most={lines.length} />
      <Inline>
        {phase !== 'current' && (
          <Tag
            kind={phase === 'ended' ? 'good' : 'warning'}
            text={t(`advisories.${phase}`)}
          />
        )}
        <Text variant="caption">{periodText(format, advisory)}</Text>
      </Inline>
      {advisory.body !== '' && <Text variant="plain">{advisory.body}</Text>}
    </Card>
  );
}
