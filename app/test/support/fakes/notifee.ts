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

interface Request {
  notification: Notification;
  trigger: TimestampTrigger;
}

const android = Platform.OS === 'android';

const newCentre = () => ({
  allowed: true,
  exactAllowed: true,
  channelBlocked: false,
  channels: new Set<string>(),
  /** What the system will ring. */
  pending: new Map<string, Request>(),
  /** On Android, Notifee's records of what the system does not hold. */
  unscheduled: new Map<string, Request>(),
  /** How long after its time the system rings. */
  lateMs: 0,
  rung: [] as { at: number; title?: string }[],
  settingsOpened: [] as string[],
});

/** The phone's notification centre. */
export const centre = newCentre();

export const replaceCentre = () => Object.assign(centre, newCentre());

const exactDenied = () => android && !centre.exactAllowed;

/** Rings all that is due, though none before `earliest`, and forgets it. */
function ringDue(earliest = 0) {
  for (const [id, { notification, trigger }] of centre.pending) {
    const at = Math.max(trigger.timestamp + centre.lateMs, earliest);
    if (at > Date.now()) continue;
    centre.pending.delete(id);
    if (centre.allowed) centre.rung.push({ at, title: notification.title });
  }
}

/** Each notification that has shown by now. */
export function rung() {
  ringDue();
  return centre.rung;
}

function move(from: Map<string, Request>, to: Map<string, Request>) {
  for (const [id, request] of from) to.set(id, request);
  from.clear();
}

/** As Android does on a forced stop, or when exact alarms are withdrawn. */
export function dropAlarms() {
  ringDue();
  if (android) move(centre.pending, centre.unscheduled);
}

/** Notifee then schedules each record again, and a past one rings at once. */
export function restartPhone(onAgainAt = Date.now()) {
  dropAlarms();
  jest.setSystemTime(onAgainAt);
  if (!exactDenied()) move(centre.unscheduled, centre.pending);
  ringDue(onAgainAt);
}

function forget(id: string) {
  ringDue();
  centre.pending.delete(id);
  centre.unscheduled.delete(id);
}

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
  isChannelBlocked: async () => android && centre.channelBlocked,
  async createTriggerNotification(
    notification: Notification,
    trigger: TimestampTrigger,
  ) {
    validator('validateNotification')(notification);
    validator('validateTrigger')(trigger);
    const id = notification.id!;
    forget(id);
    // Without the exact-alarm permission it reports success all the same.
    const holder = exactDenied() ? centre.unscheduled : centre.pending;
    holder.set(id, { notification, trigger });
    return id;
  },
  cancelNotification: async (id: string) => forget(id),
  // iOS gives the requests that are still to come, and Android the records.
  async getTriggerNotificationIds() {
    ringDue();
    return [...centre.pending.keys(), ...centre.unscheduled.keys()];
  },
  openNotificationSettings: async () =>
    void centre.settingsOpened.push('notifications'),
  openAlarmPermissionSettings: async () =>
    void centre.settingsOpened.push('alarms'),
};

export default notifee;
