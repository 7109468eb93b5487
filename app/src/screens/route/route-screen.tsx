import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMode } from '@/core/mode';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useMoment } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
import {
  EmptyState,
  IconButton,
  MomentPicker,
  ReadFailed,
  ScrollScreen,
  ZoneNote,
  WorkBar,
} from '@/core/widgets';
import { FavoriteStar } from '@/features/favorites';
import { JourneyResults } from '@/features/journeys';
import { TabHeader } from '../parts/tab-header';
import { ChosenJourney } from './chosen-journey';
import { EndField } from './end-field';
import { useChoice } from './use-choice';
import { useEnd } from './use-end';

export function RouteScreen(): ReactNode {
  const mode = useMode();
  const moment = useMoment();
  const { from: fromId, to: toId } = useLinkParams();
  const ends = [useEnd('from', mode), useEnd('to', mode)];
  const [from, to] = ends.map((end) => end.data ?? undefined);
  const settled = ends.every((end) => end.isSuccess && !end.isPlaceholderData);
  const error = ends.find((end) => end.error)?.error;

  const { search, journey, choose } = useChoice(mode);

  // A route that the mode does not serve would be saved as "No longer served".
  const served = from?.modes.includes(mode) && to?.modes.includes(mode);
  const star = served && from && to && from.id !== to.id && (
    <FavoriteStar target={{ kind: 'route', from, to, mode }} />
  );
  if (journey) {
    return (
      <ChosenJourney
        journey={journey}
        mode={mode}
        star={star}
        onBack={() => choose(undefined)}
      />
    );
  }

  const lost = (fromId && !from) || (toId && !to);
  return (
    <ScrollScreen>
      <TabHeader />
      <View style={styles.form}>
        <View style={styles.fields}>
          <EndField
            end="from"
            mode={mode}
            station={from}
            onPick={({ id }) => router.setParams({ from: id })}
          />
          <EndField
            end="to"
            mode={mode}
            station={to}
            onPick={({ id }) => router.setParams({ to: id })}
          />
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={ArrowUpDown}
            label={t('journeys.swap')}
            ground="card"
            onPress={() => router.setParams({ from: toId, to: fromId })}
          />
          {star}
        </View>
      </View>
      <MomentPicker moment={moment} />
      <ZoneNote />
      {error ? <ReadFailed error={error} /> : !settled && <WorkBar />}
      {settled &&
        (from && to ? (
          <JourneyResults
            key={search}
            from={from}
            to={to}
            mode={mode}
            moment={moment}
            onChoose={choose}
          />
        ) : (
          <EmptyState
            icon={Route}
            title={t(lost ? 'journeys.unknown' : 'journeys.start')}
            text={t(lost ? 'journeys.unknownHelp' : 'journeys.startHelp')}
          />
        ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', gap: space.s },
  fields: { flex: 1, gap: space.s },
  buttons: { justifyContent: 'space-around' },
});
