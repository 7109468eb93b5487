import type { Leg } from '@offline-transit/timetable/queries';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { durationText, useTimeFormatter, useToday } from '@/core/time';
import {
  Banner,
  Button,
  Card,
  IconButton,
  LineMarker,
  Row,
  Text,
} from '@/core/widgets';
import { lineName } from '@/core/wording';
import { LEAD_MINUTES, ringsAt, type Refusal } from '../domain/alarm';
import { alarmScheduler } from '../domain/alarm-scheduler';
import { setAlarm } from './alarm-store';
import { arrivalText, wantedAlarm } from './alarm-words';
import { refusalAction, refusalText } from './refusal-words';

/** Chooses how long before the leg's arrival to ring, and sets the alarm. */
export function AlarmForm({
  leg,
  onSet,
}: {
  leg: Leg;
  onSet(): void;
}): ReactNode {
  const format = useTimeFormatter();
  const today = useToday();
  const [leadMin, setLeadMin] = useState<number>(LEAD_MINUTES.usual);
  const [refusal, setRefusal] = useState<Refusal>();
  const [busy, setBusy] = useState(false);
  const wanted = wantedAlarm(format, leg, leadMin);

  const step = (minutes: number): void => {
    setRefusal(undefined);
    setLeadMin(leadMin + minutes);
  };
  const confirm = async (): Promise<void> => {
    setBusy(true);
    const result = await setAlarm(wanted);
    if (result.isOk()) return onSet();
    setRefusal(result.error);
    setBusy(false);
  };

  return (
    <>
      <Row
        leading={<LineMarker line={leg.trip.line} />}
        title={arrivalText(format, today, wanted)}
        subtitle={lineName(leg.trip.line)}
      />
      <Card style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('alarms.shorter')}
          disabled={leadMin <= LEAD_MINUTES.least}
          onPress={() => step(-1)}
        />
        <View aria-live="polite" style={styles.lead}>
          <Text variant="heading" tabular style={styles.centered}>
            {t('alarms.lead', { duration: durationText(leadMin) })}
          </Text>
          <Text variant="secondary" style={styles.centered}>
            {t('alarms.ringsAt', {
              time: format.time(ringsAt(wanted)),
            })}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label={t('alarms.longer')}
          disabled={leadMin >= LEAD_MINUTES.most}
          onPress={() => step(1)}
        />
      </Card>
      <Banner text={t('alarms.bySchedule')} />
      {alarmScheduler.get().needsOpenPage && (
        <Banner kind="warning" text={t('alarms.keepOpen')} />
      )}
      {refusal && (
        <Banner
          kind="failure"
          title={t('alarms.notSet')}
          text={refusalText(refusal)}
          action={refusalAction(refusal)}
        />
      )}
      <Button
        kind="primary"
        label={t('alarms.confirm')}
        disabled={busy}
        onPress={confirm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  lead: { flex: 1, gap: space.xs },
  centered: { textAlign: 'center' },
});
