import type { ReactNode } from 'react';
import { useAdvisoryText } from '@/features/advisories';
import { NearestRow, type NearestRowProps } from '@/features/nearest';

/** One of the nearest stations. Folded, it warns only of its own advisories. */
export function AdvisedRow(props: NearestRowProps): ReactNode {
  const warning = useAdvisoryText(props.nearby.stopCalls, props.unfolded);
  return <NearestRow {...props} warning={warning} />;
}
