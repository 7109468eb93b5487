import type { Leg } from '@offline-transit/timetable/queries';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import {
  Banner,
  Button,
  Card,
  Inline,
  Sheet,
  Text,
  type BannerProps,
} from '@/core/widgets';
import type { AlarmStatus } from './alarm-status';
import { cancelAlarm, setAlarm } from './alarm-store';
import { legText, wantedAlarm } from './alarm-words';
import { refusalAction, refusalText } from './refusal-words';

const TONES = { good: 'green', warning: 'warning', failure: 'danger' } as const;

/** Every alarm, with the ways to cancel it or put it right. */
export function AlarmSheet({
  statuses,
  onClose,
}: {
  statuses: readonly AlarmStatus[];
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={t('alarms.list')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.list}>
        {statuses.map((status) => (
          <AlarmCard key={status.alarm.id} {...status} />
        ))}
      </ScrollView>
    </Sheet>
  );
}

function AlarmCard(status: AlarmStatus): ReactNode {
  const { alarm, change, kind, title, text, help } = status;
  const format = useTimeFormatter();
  const [busy, setBusy] = useState(false);
  // A notice would lie under the sheet, so failures are shown here.
  const [failure, setFailure] = useState<BannerProps>();
  const remedy = refusalAction(status.silencedBy);

  const update = async (leg: Leg): Promise<void> => {
    setBusy(true);
    const result = await setAlarm(
      wantedAlarm(format, leg, alarm.leadMin),
      alarm,
    );
    if (result.isOk()) return;
    const { error } = result;
    setFailure({
      title: t('alarms.notUpdated'),
      text: error === 'past' ? t('alarms.tooLate') : refusalText(error),
      action: refusalAction(error),
    });
    setBusy(false);
  };
  const cancel = async (): Promise<void> => {
    if (!(await cancelAlarm(alarm)))
      setFailure({
        text: t('alarms.cancelFailed'),
        action: refusalAction('failed'),
      });
  };

  return (
    <Card testID="alarm" style={styles.card}>
      <Text variant="heading" tone={TONES[kind]}>
        {title}
      </Text>
      <Text tabular>{text}</Text>
      <Text variant="secondary">{legText(format, alarm)}</Text>
      {!!help && <Text variant="plain">{help}</Text>}
      {failure && <Banner kind="failure" {...failure} />}
      {(alarm.state === 'scheduled' || change) && (
        <Inline style={styles.actions}>
          {change?.kind === 'moved' && (
            <Button
              small
              kind="primary"
              label={t('alarms.update')}
              disabled={busy}
              onPress={() => void update(change.leg)}
            />
          )}
          {remedy && <Button small kind="primary" {...remedy} />}
          <Button
            small
            kind="danger"
            label={t('alarms.cancel')}
            disabled={busy}
            onPress={() => void cancel()}
          />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  card: { gap: space.xs },
  actions: { paddingTop: space.xs },
});
