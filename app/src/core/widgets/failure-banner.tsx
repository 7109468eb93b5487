import type { ReactNode } from 'react';
import type { Failure } from '@/core/domain';
import { copyDetails, failureMessage } from '@/core/failures';
import { Banner } from './banner';

/** Says what went wrong, and offers the details where that was unexpected. */
export function FailureBanner({
  title,
  failure,
}: {
  title?: string;
  failure: Failure;
}): ReactNode {
  const action = copyDetails(failure.cause);
  const text = failureMessage(failure);
  return <Banner kind="failure" title={title} text={text} action={action} />;
}
