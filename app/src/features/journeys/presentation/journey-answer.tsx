import {
  LIST,
  OTHER_WAYS,
  type Journey,
} from '@offline-transit/timetable/queries';
import { useIsFocused } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { weekdayText, type Moment } from '@/core/time';
import {
  CoverageNotes,
  EditionNote,
  EmptyState,
  NotCovered,
  ReadFailed,
  Section,
  WorkBar,
} from '@/core/widgets';
import { journeyKey } from '../domain/journey-parts';
import { whenFor, type Aim, type JourneyEnds } from '../domain/question';
import { BetterWay, LastLeft, WalkInstead } from './answer-notes';
import { JourneyList } from './journey-list';
import type { JourneyRowProps } from './journey-row';
import { useAnswer } from './use-answer';

export interface JourneyAnswerProps extends JourneyEnds {
  aim: Aim;
  moment: Moment;
  /** Something lies over it, so it need not follow the clock. */
  covered: boolean;
  Row: ComponentType<JourneyRowProps>;
  onChoose(journey: Journey): void;
  onBothModes(): void;
}

/** The list, then Other ways. Give it a new `key` for each new question. */
export function JourneyAnswer(props: JourneyAnswerProps): ReactNode {
  const { from, to, mode, aim, moment, Row, onChoose, onBothModes } = props;
  const asked = whenFor(aim, moment);
  const [when, setWhen] = useState(asked);
  if (useIsFocused() && !props.covered && when !== asked) setWhen(asked);
  const answer = useAnswer({ from, to, mode, aim, when });
  const { listing, others, next, gain, walk, error } = answer;
  if (!listing) return error ? <ReadFailed error={error} /> : <WorkBar />;

  const { coverage, time, start } = listing;
  // Where the list is empty, Other ways take its place, and Later goes with them.
  const listed = listing.journeys.length > 0;
  const main = listed ? listing : others;
  const found = !!main?.journeys[0];
  // After midnight, the last trip's day is not the date's.
  const weekday = 'lastOn' in time && weekdayText(time.lastOn);
  const searching = !error && [next, gain, walk].includes(undefined);
  // With the arrival given, what is gained is a later start.
  const gained = gain === 'faster' && aim !== 'leave' ? 'later' : gain;
  const offer =
    gained && mode !== 'all'
      ? { label: t(`journeys.join.${gained}.${mode}`), onPress: onBothModes }
      : undefined;
  const rows = (some: readonly Journey[]): ReactNode => (
    <View>
      {some.map((journey) => (
        <Row
          key={journeyKey(journey)}
          journey={journey}
          date={moment.date}
          onPress={() => onChoose(journey)}
        />
      ))}
    </View>
  );
  const none = !found && !walk && !searching && !error && coverage.covered;
  return (
    <View style={styles.answer}>
      <View style={styles.work}>{searching && <WorkBar />}</View>
      <EditionNote coverage={coverage} />
      <CoverageNotes coverage={coverage} />
      <NotCovered coverage={coverage} onDate={moment.setDate} />
      {walk && <WalkInstead walk={walk} />}
      <BetterWay aim={aim} date={moment.date} {...{ answer, onChoose }} />
      {aim === 'last' && <LastLeft answer={answer} />}
      {none && (
        <EmptyState
          icon={RouteOff}
          title={
            weekday ? t('journeys.noneOn', { weekday }) : t('journeys.none')
          }
          text={t(`journeys.noneHelp.${aim}`)}
          actions={[offer]}
        />
      )}
      {found && (
        <JourneyList
          key={String(listed)}
          first={{
            ...{ from, to, mode, start },
            journeys: main.journeys,
            later: aim === 'leave' ? main.later : undefined,
            limits: listed ? LIST : OTHER_WAYS,
          }}
          title={
            listed
              ? weekday && t('journeys.lastOf', { weekday })
              : t('journeys.otherWays')
          }
          {...{ rows, offer }}
        />
      )}
      {listed && others?.journeys[0] && (
        <Section title={t('journeys.otherWays')}>
          {rows(others.journeys)}
        </Section>
      )}
      {next && <Section title={t('journeys.next')}>{rows([next])}</Section>}
      {error && <ReadFailed error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.s },
  // In the gap above the list, which then stays still when it goes.
  work: { position: 'absolute', left: 0, right: 0, top: -space.xs },
});
