import { MODES, type Mode } from '@offline-transit/timetable/queries';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { setMode } from '@/core/mode';
import { t } from '@/core/strings';
import { EmptyState } from '@/core/widgets';
import { JourneyAnswer, type JourneyAnswerProps } from './journey-answer';

/** The journeys between two stations, or why there is no search. */
export function JourneyResults(props: JourneyAnswerProps): ReactNode {
  const { from, to, mode, onBothModes } = props;
  if (from.id === to.id)
    return <EmptyState icon={RouteOff} title={t('journeys.same')} />;
  if (mode === 'all') return <JourneyAnswer {...props} />;
  const unserved = [from, to].find(({ modes }) => !modes.includes(mode));
  if (!unserved) return <JourneyAnswer {...props} />;

  const servesBoth = (each: Mode): boolean =>
    from.modes.includes(each) && to.modes.includes(each);
  const other = MODES.find(servesBoth);
  return (
    <EmptyState
      icon={RouteOff}
      title={t(`journeys.notServed.${mode}`, { station: unserved.name })}
      actions={[
        other && {
          label: t('journeys.switchMode', { mode: t(`common.mode.${other}`) }),
          onPress: () => setMode(other),
        },
        { label: t(`journeys.join.journey.${mode}`), onPress: onBothModes },
      ]}
    />
  );
}
