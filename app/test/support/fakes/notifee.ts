// Notifee's surface, with the silences and refusals that its source has.
import type { Notification, TimestampTrigger } from '@notifee/react-native';
import { Platform } from 'react-native';

const TYPES = '@notifee/react-native/dist/types';

export const { AuthorizationStatus } = jest.requireActual(
  `${TYPES}/Notification`,
);
export const { AndroidImportance, AndroidNotificationSetting } =
  jest.requireActual(`${TYPES}/NotificationAndroid`);
export const { AlarmType, TriggerType } = jest.requireActual(
  `${TYPES}/Trigger`,
);

const validator = (name: string) =>
  jest.requireActual(`@notifee/react-native/dist/validators/${name}`).default;

const newCentre = () => ({
  allowed: true,
  exactAllowed: true,
  channelBlocked: false,
  channels: new Set<string>(),
  pending: new Map<
    string,
    { notification: Notification; trigger: TimestampTrigger }
  >(),
  /** Android records these, yet never rings them. */
  unscheduled: new Set<string>(),
  settingsOpened: [] as string[],
});

/** The phone's notification centre. */
export const centre = newCentre();

export const replaceCentre = () => Object.assign(centre, newCentre());

const exactDenied = () => Platform.OS === 'android' && !centre.exactAllowed;

const settings = async () => ({
  authorizationStatus:
    AuthorizationStatus[centre.allowed ? 'AUTHORIZED' : 'DENIED'],
  android: {
    alarm: AndroidNotificationSetting[exactDenied() ? 'DISABLED' : 'ENABLED'],
  },
});

const notifee = {
  getNotificationSettings: settings,
  requestPermission: settings,
  createChannel: async ({ id }: { id: string }) =>
    centre.channels.add(id) && id,
  isChannelBlocked: async () =>
    Platform.OS === 'android' && centre.channelBlocked,
  async createTriggerNotification(
    notification: Notification,
    trigger: TimestampTrigger,
  ) {
    validator('validateNotification')(notification);
    validator('validateTrigger')(trigger);
    // Without the exact-alarm permission it reports success all the same.
    if (exactDenied()) centre.unscheduled.add(notification.id!);
    else centre.pending.set(notification.id!, { notification, trigger });
    return notification.id;
  },
  async cancelNotification(id: string) {
    centre.pending.delete(id);
    centre.unscheduled.delete(id);
  },
  // iOS gives the requests that are still to come. Android gives Notifee's own
  // records, which outlive a forced stop, and so their time.
  async getTriggerNotificationIds() {
    const held = [...centre.pending].filter(
      ([, { trigger }]) =>
        Platform.OS === 'android' || trigger.timestamp > Date.now(),
    );
    return [...new Set([...held.map(([id]) => id), ...centre.unscheduled])];
  },
  openNotificationSettings: async () =>
    void centre.settingsOpened.push('notifications'),
  openAlarmPermissionSettings: async () =>
    void centre.settingsOpened.push('alarms'),
};

export default notifee;
