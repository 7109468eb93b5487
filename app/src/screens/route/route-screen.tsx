import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInstalledMeta } from '@/core/database';
import { useMode } from '@/core/mode';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useMoment } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
import {
  EmptyState,
  ReadFailed,
  ScrollScreen,
  WorkBar,
  ZoneNote,
} from '@/core/widgets';
import { FavoriteStar } from '@/features/favorites';
import { JourneyResults } from '@/features/journeys';
import { AdvisedRow } from './advised-journey';
import { ChosenJourney } from './chosen-journey';
import { RouteForm } from './route-form';
import { useChoice } from './use-choice';
import { useEnd } from './use-end';
import { useOptions } from './use-options';

export function RouteScreen(): ReactNode {
  const mode = useMode();
  const options = useOptions();
  const moment = useMoment();
  const link = useLinkParams();
  const { aim, modes } = options;
  const ends = [useEnd('from', modes), useEnd('to', modes)];
  const [from, to] = ends.map((end) => end.data ?? undefined);
  const settled = ends.every((end) => end.isSuccess && !end.isPlaceholderData);
  const error = ends.find((end) => end.error)?.error;
  const lost = (link.from && !from) || (link.to && !to);

  // It changes with a sync and all that the rider asks, but not with the clock.
  const question = JSON.stringify([
    ...[link.from, link.to, modes, aim, link.date, link.time],
    useInstalledMeta().sha256,
  ]);
  const [journey, choose] = useChoice(question);

  // A route that the mode does not serve would be saved as "No longer served".
  const served = [from, to].every(
    (end) => modes === 'all' || end?.modes.includes(modes),
  );
  const star = served && from && to && from.id !== to.id && (
    <FavoriteStar target={{ kind: 'route', from, to, mode: modes }} />
  );
  return (
    <>
      {journey && (
        <ChosenJourney
          {...{ journey, mode, star }}
          onBack={() => choose(undefined)}
        />
      )}
      {/* Kept under a chosen journey, so that Back finds the list as it was. */}
      <View style={journey ? styles.hidden : styles.shown}>
        <ScrollScreen gap={space.s}>
          <RouteForm {...{ from, to, options, moment, star }} />
          <ZoneNote />
          {error ? <ReadFailed error={error} /> : !settled && <WorkBar />}
          {settled &&
            (from && to ? (
              <JourneyResults
                key={question}
                {...{ from, to, aim, moment }}
                mode={modes}
                covered={!!journey}
                Row={AdvisedRow}
                onChoose={choose}
                onBothModes={() => options.setModes('all')}
              />
            ) : (
              <EmptyState
                icon={Route}
                title={t(lost ? 'journeys.unknown' : 'journeys.start')}
                text={t(lost ? 'journeys.unknownHelp' : 'journeys.startHelp')}
              />
            ))}
        </ScrollScreen>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
