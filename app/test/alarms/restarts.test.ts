import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { withUserDatabase } from '@/core/database/user-database';
import {
  centre,
  dropAlarms,
  restartPhone,
  rung,
} from '../support/fakes/notifee';
import { advance, killApp, renderApp, startApp } from '../support/render-app';
import { tap } from '../support/rider';
import { banner, clock, confirmAlarm, running } from './rider';

const android = Platform.OS === 'android';
const ON_TIME = [{ at: clock('13:15'), title: 'B in 5 min' }];

async function openAt(time: string) {
  jest.setSystemTime(clock(time));
  await startApp('/lines');
}

/** All that has rung by the evening, after one more restart. */
function rungInTheEnd() {
  killApp();
  jest.setSystemTime(clock('18:00'));
  restartPhone();
  return rung();
}

beforeEach(async () => {
  await renderApp('/route?from=A&to=B', {
    metro: running('A 13:00 > B 13:20'),
  });
  await tap(/^Leaves 13:00/);
  await confirmAlarm();
  await banner();
  killApp();
});

describe.each([
  ['a kill', () => {}],
  ['a restart', () => restartPhone(clock('12:30'))],
])('after %s', (_, interrupt) => {
  beforeEach(interrupt);

  test('it rings once with the app closed, and is then fired', async () => {
    await openAt('13:16');
    expect(await banner()).toHaveTextContent(/^Alarm fired/);
    expect(rungInTheEnd()).toEqual(ON_TIME);
  });

  test('it rings once though the app is opened before, and again', async () => {
    await openAt('13:00');
    killApp();
    await openAt('13:14');
    expect(await banner()).toHaveTextContent(/^Alarm in 1 min/);
    await advance(60_000);
    expect(await banner()).toHaveTextContent(/^Alarm fired/);
    expect(rungInTheEnd()).toEqual(ON_TIME);
  });

  test('one that was cancelled stays silent', async () => {
    await openAt('13:00');
    await tap('Cancel alarm');
    expect(rungInTheEnd()).toEqual([]);
  });
});

test('a ring that the system gives late is not cancelled', async () => {
  centre.lateMs = 30_000;
  await openAt('13:14');
  await advance(60_000);
  await screen.findByText('Alarm fired');
  killApp();
  await startApp('/lines');
  expect(rungInTheEnd()).toHaveLength(1);
});

describe('after a forced stop', () => {
  beforeEach(dropAlarms);

  test('opening the app in time sets it again', async () => {
    await openAt('13:00');
    expect(rungInTheEnd()).toEqual(ON_TIME);
  });

  test('one that Android dropped is missed, and no restart rings it', async () => {
    await openAt('13:16');
    await screen.findByText(
      android ? 'This alarm could not ring' : 'Alarm fired',
    );
    expect(rungInTheEnd()).toEqual(android ? [] : ON_TIME);
  });

  test('nor one that an earlier release took as fired', async () => {
    await withUserDatabase((sql) =>
      sql.run("UPDATE alarm SET json = json_set(json, '$.state', 'fired')"),
    );
    await openAt('14:00');
    expect(rungInTheEnd()).toEqual(android ? [] : ON_TIME);
  });
});

test('one missed for want of exact alarms does not ring once they are allowed', async () => {
  centre.exactAllowed = false;
  dropAlarms();
  await openAt('13:16');
  centre.exactAllowed = true;
  expect(rungInTheEnd()).toEqual(android ? [] : ON_TIME);
});
