import type { Journey, StopTime } from '@offline-transit/timetable/queries';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TimedStop } from '@/core/widgets';
import { platformText, requestText, sideText } from '@/core/wording';
import { walkBefore } from '../domain/journey-parts';
import { ChangeStep, RideStep, WalkStep } from './journey-steps';
import { useWholeLegs } from './use-whole-legs';

interface JourneyStopsProps {
  journey: Journey;
  /** Stands in the change that follows that leg. */
  atChange(leg: number): ReactNode;
}

/** A journey's stops, joined by its rides, changes and walks. */
export function JourneyStops(props: JourneyStopsProps): ReactNode {
  const { journey } = props;
  const { legs, departure, arrival } = journey;
  const whole = useWholeLegs(journey);
  const first = walkBefore(journey, 0);
  const last = walkBefore(journey, legs.length);
  return (
    <View>
      {first && (
        <TimedStop
          stop={first.from}
          mode={legs[0]!.trip.line.mode}
          at={departure}
          since={departure}
          step={<WalkStep walk={first} />}
        />
      )}
      {legs.map((_, index) => (
        <LegStops
          key={index}
          {...props}
          index={index}
          passed={whole?.[index]?.stopTimes.slice(1, -1) ?? []}
        />
      ))}
      {last && (
        <TimedStop
          stop={last.to}
          mode={legs.at(-1)!.trip.line.mode}
          at={arrival}
          since={departure}
        />
      )}
    </View>
  );
}

function LegStops({
  journey,
  index,
  passed,
  atChange,
}: JourneyStopsProps & { index: number; passed: StopTime[] }): ReactNode {
  const { legs } = journey;
  const [leg, next] = [legs[index]!, legs[index + 1]];
  const { from, to, trip, stayAboard } = leg;
  // With several rides, their stops would push the changes out of sight.
  const [unfolded, setUnfolded] = useState(legs.length === 1);
  const shared = { mode: trip.line.mode, since: journey.departure };
  const walk = walkBefore(journey, index + 1);
  return (
    <View testID="leg">
      <TimedStop
        {...shared}
        stop={from.stop}
        at={leg.departure}
        approximate={from.approximate}
        line={trip.line}
        facts={
          stayAboard ? [] : [sideText(from.stop), requestText(from.pickup)]
        }
        step={
          <RideStep
            leg={leg}
            unfolded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        }
      />
      {unfolded &&
        passed.map(({ stop, departure, approximate }, position) => (
          <TimedStop
            key={position}
            {...{ ...shared, stop, approximate }}
            at={departure}
            nextAt={passed[position + 1]?.departure ?? leg.arrival}
          />
        ))}
      {!next?.stayAboard && (
        <TimedStop
          {...shared}
          stop={to.stop}
          at={leg.arrival}
          approximate={to.approximate}
          facts={[platformText(to.stop), requestText(to.dropOff)]}
          step={
            next ? (
              <ChangeStep change={{ off: leg, on: next }} walk={walk}>
                {atChange(index)}
              </ChangeStep>
            ) : (
              walk && <WalkStep walk={walk} />
            )
          }
        />
      )}
    </View>
  );
}
