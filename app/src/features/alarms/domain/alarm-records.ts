import { sortBy } from 'es-toolkit/array/sortBy';
import {
  adapterSlot,
  type Attempt,
  type RecordStore,
  type Records,
  type StateHolder,
} from '@/core/domain';
import { ringsAt, type Alarm, type Obstacle } from './alarm';
import { alarmScheduler } from './alarm-scheduler';

export const alarmRecords = adapterSlot<RecordStore<Alarm>>('alarms');

export interface AlarmState {
  /** In the order that they ring. */
  alarms: Alarm[];
  /** Why the active ones cannot ring just now. */
  silencedBy?: Obstacle | 'failed';
  /** What was thrown at the latest `failed`. */
  cause?: unknown;
  /** The ids of those handed to the device since the app was opened. */
  armed: ReadonlySet<string>;
}

type State = StateHolder<AlarmState>;

export function orFailed<T>(
  state: State,
  result: Attempt<T>,
): Promise<T | 'failed'> {
  return result
    .orTee(({ cause }) => state.setState({ cause }))
    .unwrapOr('failed');
}

/** One transaction on the stored alarms, which `state` then shows. */
export function changeAlarms<T>(
  state: State,
  work: (records: Records<Alarm>) => Promise<T>,
): Promise<T | 'failed'> {
  const changed = alarmRecords.get().change(work);
  return orFailed(
    state,
    changed.map(({ outcome, saved }) => {
      state.setState({ alarms: sortBy(saved, [ringsAt]) });
      return outcome;
    }),
  );
}

/** Hands it to the device. Call it only inside `changeAlarms`. */
export async function arm(state: State, alarm: Alarm): Promise<void> {
  const { id, message, warning = message } = alarm;
  await alarmScheduler.get().schedule({ id, at: ringsAt(alarm), ...warning });
  state.setState({ armed: new Set(state.getState().armed).add(id) });
}
