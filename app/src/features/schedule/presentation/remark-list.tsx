import { Fragment, type ReactNode } from 'react';
import { Text } from '@/core/widgets';
import type { Remark } from '@/core/wording';

const TONES = {
  plain: 'secondary',
  good: 'good',
  warning: 'warning',
  danger: 'danger',
} as const;

/** Remarks as small words in a row. It goes inside a `Text`. */
export function RemarkList({
  remarks,
  brief,
  joined,
}: {
  remarks: readonly Remark[];
  brief?: boolean;
  /** Other words stand before them. */
  joined?: boolean;
}): ReactNode {
  return remarks.map((remark, index) => (
    <Fragment key={remark.text}>
      {(joined || index > 0) && ' · '}
      <Text variant="caption" tone={TONES[remark.kind ?? 'plain']}>
        {(brief && remark.brief) || remark.text}
      </Text>
    </Fragment>
  ));
}
