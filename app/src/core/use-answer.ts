import { useEffect, useState } from 'react';

export type Answer<T> =
  | { status: 'loading' }
  /** `stale` while a newer question is still being answered. */
  | { status: 'ready'; value: T; stale: boolean }
  | { status: 'failed' };

type Question<T> = () => Promise<T>;

/**
 * Asks again whenever `question` changes, so pass one from `useCallback`. The
 * old answer stays meanwhile, and a late one never replaces a newer one.
 */
export function useAnswer<T>(question: Question<T>): Answer<T> {
  const [settled, setSettled] = useState<{
    question: Question<T>;
    result: { value: T } | null;
  }>();

  useEffect(() => {
    let current = true;
    question().then(
      (value) => current && setSettled({ question, result: { value } }),
      () => current && setSettled({ question, result: null }),
    );
    return () => {
      current = false;
    };
  }, [question]);

  const stale = settled?.question !== question;
  if (settled?.result) return { status: 'ready', ...settled.result, stale };
  return { status: stale ? 'loading' : 'failed' };
}

/** The answer's value, stale or not, once there is one. */
export function valueOf<T>(answer: Answer<T>): T | undefined {
  return answer.status === 'ready' ? answer.value : undefined;
}
