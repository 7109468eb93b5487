import { create } from 'zustand';
import type { Failure } from '@/core/domain';
import { settingsStore } from '@/core/settings';
import { useOnResume } from '@/core/use-on-resume';
import {
  fetchAdvisories,
  wholeList,
  type AdvisoryList,
} from '../domain/advisory-list';

interface Refresh {
  busy: boolean;
  failure: Failure | null;
}

const useCache = settingsStore<{ list: AdvisoryList | null }>(
  'advisories',
  { list: null },
  ({ list }) => ({ list: list && wholeList(list) }),
);
const useRefresh = create<Refresh>(() => ({ busy: false, failure: null }));

/** A failure leaves the cached list as it is. */
export async function refreshAdvisories(): Promise<void> {
  if (useRefresh.getState().busy) return;
  useRefresh.setState({ busy: true, failure: null });
  const result = await fetchAdvisories(useCache.getState().list);
  if (result.isOk()) useCache.setState({ list: result.value });
  useRefresh.setState({
    busy: false,
    failure: result.isErr() ? result.error : null,
  });
}

/** The last fetched list, which is refreshed on mounting and on resume. */
export function useAdvisoryList(): AdvisoryList | null {
  useOnResume(refreshAdvisories);
  return useCache((state) => state.list);
}

/** The same, with how its refresh is going. */
export function useAdvisories(): Refresh & { list: AdvisoryList | null } {
  return { ...useRefresh(), list: useAdvisoryList() };
}
