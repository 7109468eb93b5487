import { sizeText, t } from '@/core/strings';
import type { Failure } from '@/core/domain';

/** What happened and what to do next, in the rider's words. */
export function failureMessage(failure: Failure): string {
  switch (failure.kind) {
    case 'server':
      return t('failures.server', { status: failure.status });
    case 'lowStorage':
      return t('failures.lowStorage', { size: sizeText(failure.neededBytes) });
    default:
      return t(`failures.${failure.kind}`);
  }
}
