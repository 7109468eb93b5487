import type { Journey } from '@offline-transit/timetable/queries';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTimetableQuery } from '@/core/database';
import { setMode } from '@/core/mode';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import type { Moment } from '@/core/time';
import {
  CoverageNotes,
  EditionNote,
  EmptyState,
  NotCovered,
  ReadFailed,
  WorkBar,
} from '@/core/widgets';
import { planFrom, type JourneyEnds } from '../domain/plan-from';
import { JourneyRow } from './journey-row';

interface JourneyResultsProps extends JourneyEnds {
  moment: Moment;
  onChoose(journey: Journey): void;
}

/** The next journeys between two stations, or why there is no search. */
export function JourneyResults(props: JourneyResultsProps): ReactNode {
  const { from, to, mode } = props;
  if (from.id === to.id)
    return <EmptyState icon={RouteOff} title={t('journeys.same')} />;
  const unserved = [from, to].find(({ modes }) => !modes.includes(mode));
  if (!unserved) return <Search {...props} />;
  const switching = otherMode(props);
  return (
    <EmptyState
      icon={RouteOff}
      title={t(`journeys.notServed.${mode}`, { station: unserved.name })}
      text={switching ? undefined : t('journeys.oneMode')}
      actions={[switching]}
    />
  );
}

/** Switches to the other mode, where that serves both stations. */
function otherMode({ from, to, mode }: JourneyEnds): Action | undefined {
  const other = from.modes.find(
    (each) => each !== mode && to.modes.includes(each),
  );
  return (
    other && {
      label: t('journeys.switchMode', { mode: t(`common.mode.${other}`) }),
      onPress: () => setMode(other),
    }
  );
}

function Search({
  from,
  to,
  mode,
  moment,
  onChoose,
}: JourneyResultsProps): ReactNode {
  const { when, date } = moment;
  const { data: plan, error } = useTimetableQuery(
    ['journeys', from.id, to.id, mode, when],
    (timetable) => planFrom(timetable, { from, to, mode }, when),
  );
  if (error) return <ReadFailed error={error} />;
  if (!plan) return <WorkBar />;

  const { journeys, coverage } = plan;
  return (
    <>
      <EditionNote coverage={coverage} />
      <CoverageNotes coverage={coverage} />
      <NotCovered coverage={coverage} onDate={moment.setDate} />
      {coverage.covered && journeys.length === 0 && (
        <EmptyState
          icon={RouteOff}
          title={t('journeys.none')}
          text={t('journeys.noneHelp')}
          actions={[otherMode({ from, to, mode })]}
        />
      )}
      <View>
        {journeys.map((journey) => (
          <JourneyRow
            key={journey.legs
              .map(({ trip, arrival }) => `${trip.id} ${arrival}`)
              .join()}
            journey={journey}
            date={date}
            onPress={() => onChoose(journey)}
          />
        ))}
      </View>
    </>
  );
}
