import type { ReactNode } from 'react';
import type { Answer } from '@/core/use-answer';
import { EmptyState, ReadFailed, type EmptyStateProps } from './empty-state';
import { ScrollScreen } from './layout';
import { TitleCard } from './title-card';
import { WorkBar } from './work-bar';

/** A screen whose subject is loading, unreadable or not in the schedule. */
export function Unanswered({
  title,
  answer,
  missing,
}: {
  title: string;
  answer: Answer<unknown>;
  missing: EmptyStateProps;
}): ReactNode {
  return (
    <ScrollScreen>
      {answer.status === 'loading' ? <WorkBar /> : <TitleCard title={title} />}
      {answer.status === 'failed' && <ReadFailed />}
      {answer.status === 'ready' && <EmptyState {...missing} />}
    </ScrollScreen>
  );
}
