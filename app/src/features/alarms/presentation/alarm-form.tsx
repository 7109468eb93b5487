import { useState, type ReactNode } from 'react';
import type { Alighting } from '@/core/domain';
import { t } from '@/core/strings';
import {
  minutesBetween,
  useNow,
  useTimeFormatter,
  useToday,
} from '@/core/time';
import { Banner, Button, LineMarker, Row } from '@/core/widgets';
import { lineName } from '@/core/wording';
import {
  canRingFor,
  isActive,
  offeredLead,
  ringsAt,
  type Refusal,
} from '../domain/alarm';
import { alarmJourney, boardingLeg } from '../domain/alarm-journey';
import { alarmScheduler } from '../domain/alarm-scheduler';
import { setAlarm } from './alarm-store';
import { arrivalText, onwardText, wantedAlarm, withLead } from './alarm-words';
import { cancelWithUndo } from './cancel-with-undo';
import { LeadStepper } from './lead-stepper';
import { refusalAction, refusalText } from './refusal-words';
import { useStandingAlarm } from './use-standing-alarm';

/** Sets the alarm for getting off there, or changes or cancels the one set. */
export function AlarmForm({
  alighting,
  onDone,
}: {
  alighting: Alighting;
  onDone(): void;
}): ReactNode {
  const format = useTimeFormatter();
  const now = useNow();
  const today = useToday();
  const journey = alarmJourney(alighting);
  const latest = useStandingAlarm(journey);
  const [chosen, setChosen] = useState<number>();
  const [refusal, setRefusal] = useState<Refusal>();
  // While it works and closes, the form stays as it was at the tap.
  const [busy, setBusy] = useState<{ standing: typeof latest }>();

  const standing = busy ? busy.standing : latest;
  const same = standing?.same ? standing.alarm : undefined;
  const leadMin =
    chosen ??
    (same && isActive(same, now)
      ? same.leadMin
      : offeredLead(journey.arrivalAt, now));
  // It may hold more of the journey than this screen was given.
  const wanted = same
    ? withLead(same, leadMin)
    : wantedAlarm(format, alighting, leadMin);
  const { line } = alighting.legs[alighting.leg]!.trip;
  const boarding = boardingLeg(alighting);
  const tooLate = !canRingFor(journey.arrivalAt, now);

  const finish = async (work: () => Promise<boolean>): Promise<void> => {
    setBusy({ standing });
    if (await work()) onDone();
    else setBusy(undefined);
  };
  const confirm = async (): Promise<boolean> =>
    (await setAlarm(wanted, standing?.alarm)).orTee(setRefusal).isOk();

  return (
    <>
      <Row
        leading={<LineMarker line={line} />}
        title={arrivalText(format, today, journey)}
        subtitle={onwardText(format, alighting) ?? lineName(line)}
      />
      {tooLate ? (
        <Banner kind="warning" text={t('alarms.tooLateToSet')} />
      ) : (
        <>
          <LeadStepper
            alarm={wanted}
            onChange={(minutes) => {
              setRefusal(undefined);
              setChosen(minutes);
            }}
          />
          {minutesBetween(ringsAt(wanted), boarding.departure) > 0 && (
            <Banner
              kind="warning"
              text={t('alarms.beforeBoarding', {
                line: lineName(boarding.trip.line),
                station: boarding.from.stop.station.name,
                time: format.time(boarding.departure),
              })}
            />
          )}
          {standing && !same && (
            <Banner
              kind="warning"
              text={t('alarms.replaces', {
                time: format.time(ringsAt(standing.alarm)),
              })}
            />
          )}
          <Banner text={t('alarms.bySchedule')} />
          {alarmScheduler.get().needsOpenPage && (
            <Banner kind="warning" text={t('alarms.keepOpen')} />
          )}
          {refusal && (
            <Banner
              kind="failure"
              title={t(standing ? 'alarms.notUpdated' : 'alarms.notSet')}
              text={refusalText(refusal)}
              action={refusalAction(refusal)}
            />
          )}
          <Button
            kind="primary"
            label={t(standing ? 'alarms.update' : 'alarms.confirm')}
            disabled={!!busy}
            onPress={() => void finish(confirm)}
          />
        </>
      )}
      {standing && (
        <Button
          kind="danger"
          label={t('alarms.cancel')}
          disabled={!!busy}
          onPress={() => void finish(() => cancelWithUndo(standing.alarm))}
        />
      )}
    </>
  );
}
