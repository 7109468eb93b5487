import { Platform } from 'react-native';
import { deviceAlarms } from '@/features/alarms/data/device-alarms';
import { centre } from '../support/fakes/notifee';

async function ring(title: string, body: string) {
  await deviceAlarms.schedule({
    id: 'a',
    at: Date.now() / 1000 + 60,
    title,
    body,
  });
  return centre.pending.get('a')!.notification;
}

test('markup in a stop’s name stays text', async () => {
  const name = 'Main <b> R&D';
  const sent = Platform.OS === 'android' ? 'Main &lt;b> R&amp;D' : name;
  expect(await ring(name, name)).toMatchObject({ title: sent, body: sent });
});

test('it names the icon that the Android build adds', async () => {
  const { android } = await ring('Central', 'In 5 minutes');
  expect(android!.smallIcon).toBe('notification_icon');
});
