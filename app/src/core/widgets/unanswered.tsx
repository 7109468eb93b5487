import type { ReactNode } from 'react';
import type { TimetableQuery } from '@/core/database';
import { EmptyState, ReadFailed, type EmptyStateProps } from './empty-state';
import { ScrollScreen } from './layout';
import { TitleCard } from './title-card';
import { WorkBar } from './work-bar';

/** A screen whose subject is loading, unreadable or not in the schedule. */
export function Unanswered({
  title,
  query,
  missing,
}: {
  title: string;
  query: TimetableQuery<unknown>;
  missing: EmptyStateProps;
}): ReactNode {
  return (
    <ScrollScreen>
      {query.isPending ? <WorkBar /> : <TitleCard title={title} />}
      {query.error && <ReadFailed error={query.error} />}
      {query.isSuccess && <EmptyState {...missing} />}
    </ScrollScreen>
  );
}
