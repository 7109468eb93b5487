import { useNetworkState } from 'expo-network';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useInstalledMeta } from '@/core/database';
import type { Failure } from '@/core/domain';
import { failureMessage } from '@/core/failures';
import { links } from '@/core/links';
import { showNotice } from '@/core/notice';
import { sentences, t } from '@/core/strings';
import { useOnResume } from '@/core/use-on-resume';
import { downloadMap, keepMaps, useAssets, useWork } from './map-state';

/** A connection may come back without the system saying so. */
const RETRY_MS = 60_000;

/** Says once why there are no streets, wherever Settings does not. */
function useFailureNotice(
  failure: Failure | undefined,
  waiting: boolean,
): void {
  const inSettings = usePathname() === links.settings;
  const told = useRef<Failure['kind']>(undefined);
  useEffect(() => {
    // Being offline is no news, and the download goes on by itself.
    if (!failure || ['offline', told.current].includes(failure.kind)) return;
    told.current = failure.kind;
    if (inSettings) return;
    const why = waiting ? t('maps.goesOn') : failureMessage(failure);
    showNotice(sentences(t('maps.noStreets'), why), {
      label: t('common.retry'),
      onPress() {
        told.current = undefined;
        void downloadMap('streets');
      },
    });
  }, [failure, waiting, inSettings]);
}

/** Opens the street map behind the first screen, and sees its download through. */
export function MapUpkeep(): null {
  const { sample } = useInstalledMeta();
  const { isConnected, isInternetReachable } = useNetworkState();
  const offline = isConnected === false || isInternetReachable === false;
  const wanted = useAssets((assets) => assets.streetsWanted);
  const failure = useWork((work) => work.streets.failure);
  useOnResume(keepMaps);
  useEffect(() => {
    if (!offline) void keepMaps();
  }, [sample, offline]);
  useEffect(() => {
    if (!wanted || !failure) return;
    const timer = setTimeout(keepMaps, RETRY_MS);
    return () => clearTimeout(timer);
  }, [wanted, failure]);
  useFailureNotice(failure, wanted);
  return null;
}
