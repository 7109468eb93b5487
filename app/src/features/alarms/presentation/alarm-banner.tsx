import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimetable } from '@/core/database';
import { t } from '@/core/strings';
import { space, themedStyles } from '@/core/theme';
import { minutesBetween, useClockFace, useNow, waitText } from '@/core/time';
import { useAnswer, valueOf } from '@/core/use-answer';
import { Banner, Button, Sheet, showNotice } from '@/core/widgets';
import { ringsAt, type Alarm } from '../domain/alarm';
import { rideChange, type RideChange } from '../domain/ride-change';
import { cancelAlarm, useAlarmStore } from './alarm-store';
import { refusalText } from './refusal-words';

/** The countdown above every screen. A fired alarm stays until its arrival. */
export function AlarmBanner(): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const timetable = useTimetable();
  const now = useNow();
  const alarms = useAlarmStore((state) => state.alarms);
  const [listed, setListed] = useState(false);
  const changes = valueOf(
    useAnswer(
      useCallback(async () => {
        const found = new Map<string, RideChange | undefined>();
        for (const alarm of alarms) {
          if (alarm.state === 'scheduled')
            found.set(alarm.id, await rideChange(timetable, alarm));
        }
        return found;
      }, [timetable, alarms]),
    ),
  );
  const shown = alarms.filter(
    ({ state, arrivalAt }) =>
      state === 'scheduled' || (state === 'fired' && arrivalAt > now),
  );
  const first = shown.find(({ id }) => changes?.get(id)) ?? shown[0];
  if (!first) {
    if (listed) setListed(false);
    return null;
  }

  const status = (alarm: Alarm): ReactNode => (
    <AlarmStatus key={alarm.id} alarm={alarm} change={changes?.get(alarm.id)} />
  );
  return (
    <View
      testID="alarm-banner"
      role="region"
      aria-label={t('alarms.list')}
      // Screens leave room for the status bar, which this has done already.
      style={[
        styles.bar,
        {
          paddingTop: top + space.s,
          marginBottom: -top,
          paddingLeft: left + space.m,
          paddingRight: right + space.m,
        },
      ]}
    >
      {status(first)}
      {shown.length > 1 && (
        <Button
          small
          kind="link"
          label={t('alarms.all', { count: shown.length })}
          onPress={() => setListed(true)}
        />
      )}
      {listed && (
        <Sheet title={t('alarms.list')} onClose={() => setListed(false)}>
          <ScrollView contentContainerStyle={styles.list}>
            {shown.map(status)}
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}

function AlarmStatus({
  alarm,
  change,
}: {
  alarm: Alarm;
  change?: RideChange;
}): ReactNode {
  const face = useClockFace();
  const now = useNow();
  const silencedBy = useAlarmStore((state) => state.silencedBy);
  const today = face.zone.wallTime(now).date;
  const arrives = t('alarms.arrives', {
    station: alarm.to.name,
    time: face.timeFrom(today, alarm.arrivalAt),
  });
  if (alarm.state === 'fired') {
    return (
      <Banner
        kind="warning"
        icon={AlarmClock}
        title={t('alarms.fired')}
        text={arrives}
      />
    );
  }

  const cancel = {
    label: t('alarms.cancel'),
    onPress: async () =>
      showNotice(
        t(
          (await cancelAlarm(alarm))
            ? 'alarms.cancelled'
            : 'alarms.cancelFailed',
        ),
      ),
  };
  if (silencedBy) {
    return (
      <Banner
        kind="failure"
        title={t('alarms.silenced')}
        text={`${arrives}. ${refusalText(silencedBy)}`}
        action={cancel}
      />
    );
  }
  if (change) {
    const help =
      change.kind === 'moved'
        ? t('alarms.movedHelp', {
            time: face.timeFrom(today, change.arrivalAt),
          })
        : t('alarms.goneHelp');
    const was = t('alarms.wasDue', {
      station: alarm.to.name,
      time: face.timeFrom(today, alarm.arrivalAt),
    });
    return (
      <Banner
        kind="warning"
        title={t(`alarms.${change.kind}`)}
        text={`${was} ${help}`}
        action={cancel}
      />
    );
  }
  const wait = waitText(minutesBetween(now, ringsAt(alarm)));
  return (
    <Banner
      kind="good"
      icon={AlarmClock}
      title={t('alarms.countdown', { wait })}
      text={arrives}
      action={cancel}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { zIndex: 1, paddingBottom: space.xs, backgroundColor: colors.ground },
  list: { gap: space.s },
}));
