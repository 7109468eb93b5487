import { legRef } from '@offline-transit/timetable/queries';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Alighting } from '@/core/domain';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import {
  Banner,
  Button,
  Card,
  Inline,
  Text,
  type BannerProps,
  type ButtonProps,
} from '@/core/widgets';
import { legsOf } from '../domain/alarm-journey';
import type { AlarmStatus } from './alarm-status';
import { cancelAlarm, restoreAlarm, setAlarm } from './alarm-store';
import { legsText, wantedAlarm } from './alarm-words';
import { refusalAction, refusalText, undoRefusalText } from './refusal-words';

const TONES = { good: 'good', warning: 'warning', failure: 'danger' } as const;

interface AlarmCardProps {
  status: AlarmStatus;
  cancelled: boolean;
  /** A button of the list has just been tapped. */
  paused: boolean;
  onTap(): void;
  /** Whether to keep the card once its alarm is gone. */
  onKeep(keep: boolean): void;
}

/** Gives what went wrong, if anything. */
type Work = () => Promise<BannerProps | undefined>;

export function AlarmCard({
  status,
  cancelled,
  paused,
  onTap,
  onKeep,
}: AlarmCardProps): ReactNode {
  const { alarm, change, kind, title, text, detail, help } = status;
  const format = useTimeFormatter();
  const [busy, setBusy] = useState(false);
  // A notice would lie under the sheet, so failures are shown here.
  const [failure, setFailure] = useState<BannerProps>();
  const remedy = refusalAction(status.silencedBy);
  const moved = change?.now;

  const doing = (work: Work): Pick<ButtonProps, 'disabled' | 'onPress'> => ({
    disabled: busy || paused,
    async onPress() {
      onTap();
      setBusy(true);
      setFailure(await work());
      setBusy(false);
    },
  });
  const update = async (to: Alighting): ReturnType<Work> => {
    const result = await setAlarm(
      wantedAlarm(format, to, alarm.leadMin),
      alarm,
    );
    if (result.isOk()) return undefined;
    const { error } = result;
    return {
      title: t('alarms.notUpdated'),
      text: error === 'past' ? t('alarms.tooLate') : refusalText(error),
      action: refusalAction(error),
    };
  };
  const cancel: Work = async () => {
    onKeep(true);
    if (await cancelAlarm(alarm)) return undefined;
    onKeep(false);
    return { text: t('alarms.cancelFailed'), action: refusalAction('failed') };
  };
  const undo: Work = async () => {
    const result = await restoreAlarm(alarm);
    if (result.isOk()) return void onKeep(false);
    return {
      title: t('alarms.notRestored'),
      text: undoRefusalText(result.error),
      action: refusalAction(result.error),
    };
  };

  return (
    <Card testID={cancelled ? 'cancelled-alarm' : 'alarm'} style={styles.card}>
      <Text
        variant="heading"
        tone={cancelled ? 'secondary' : TONES[kind]}
        aria-live="polite"
      >
        {cancelled ? t('alarms.cancelled') : title}
      </Text>
      <Text tabular tone={cancelled ? 'secondary' : 'text'}>
        {detail ? `${text}\n${detail}` : text}
      </Text>
      <Text variant="secondary" tabular>
        {legsText(format, moved?.legs.map(legRef) ?? legsOf(alarm))}
      </Text>
      {!!help && <Text variant="plain">{help}</Text>}
      {failure && <Banner kind="failure" {...failure} />}
      {cancelled ? (
        <Inline style={styles.actions}>
          <Button
            small
            kind="primary"
            label={t('alarms.undo')}
            {...doing(undo)}
          />
        </Inline>
      ) : (
        (alarm.state === 'scheduled' || change) && (
          <Inline style={styles.actions}>
            {moved && (
              <Button
                small
                kind="primary"
                label={t('alarms.update')}
                {...doing(() => update(moved))}
              />
            )}
            {remedy && <Button small kind="primary" {...remedy} />}
            <Button
              small
              kind="danger"
              label={t('alarms.cancel')}
              {...doing(cancel)}
            />
          </Inline>
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  actions: { paddingTop: space.xs },
});
