import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { t } from '@/core/strings';
import type { AlarmScheduler } from '../domain/alarm-scheduler';

const CHANNEL = 'arrivals';

/** Put there by `plugins/notification-icon.js`. The default is a blank tile. */
const SMALL_ICON = 'notification_icon';

/** On Android, Notifee reads a title and a body as HTML. */
const asText = (words: string): string =>
  Platform.OS === 'android'
    ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : words;

export const deviceAlarms: AlarmScheduler = {
  needsOpenPage: false,

  async askPermission() {
    await notifee.requestPermission();
  },

  async obstacle() {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    if (
      authorizationStatus !== AuthorizationStatus.AUTHORIZED ||
      (await notifee.isChannelBlocked(CHANNEL))
    ) {
      return 'notificationsOff';
    }
    // Without this permission, Notifee schedules nothing and reports no error.
    return android.alarm === AndroidNotificationSetting.DISABLED
      ? 'exactAlarmsOff'
      : undefined;
  },

  openSettings(obstacle) {
    if (Platform.OS !== 'android') return Linking.openSettings();
    return obstacle === 'exactAlarmsOff'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },

  async schedule({ id, at, title, body }) {
    await notifee.createChannel({
      id: CHANNEL,
      name: t('alarms.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: asText(title),
        body: asText(body),
        android: {
          channelId: CHANNEL,
          smallIcon: SMALL_ICON,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at * 1000,
        // The default trigger may come many minutes late on a dozing phone.
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancel: (id) => notifee.cancelNotification(id),

  pending: () => notifee.getTriggerNotificationIds(),
};
