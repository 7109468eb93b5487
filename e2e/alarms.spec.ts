import { expect, expectAccessible, fakeNotifications, test } from './support';

const metro = (first: string) => ({
  feeds: [
    {
      trips: [
        { route_id: '1', calls: first },
        { route_id: '2', calls: 'B 13:23 > C 13:40' },
      ],
    },
  ],
});

test.use({ metro: metro('A 13:00 > B 13:20') });

test('of two alarms a double click cancels one, and the other rings with what a sync changed', async ({
  page,
  app,
  backend,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await fakeNotifications(page, 'granted');
  await app.install('/route?from=A&to=C');
  await button(/^Leaves 13:00/).click();
  await button('Alarm for this change').dblclick();
  await button('Confirm alarm').click();
  await expect(page.getByText('Alarm set for 13:15')).toBeVisible();
  await button('Set arrival alarm').click();
  await expect(button('Confirm alarm')).toBeVisible();
  await page.reload();
  await button('Confirm alarm').click();

  await button('Show all 2 alarms').click();
  await page
    .getByTestId('alarm')
    .last()
    .getByRole('button')
    .dblclick({ delay: 100 });
  await expect(button('Undo')).toBeEnabled();
  await expect(page.getByTestId('alarm')).toHaveCount(1);
  await expectAccessible(page);

  backend.publish(metro('A 13:02 > B 13:22'));
  await page.goto('/settings');
  await button('Check for update').click();
  await button(/^Sync$/).click();
  await expect(page.getByTestId('alarm-banner')).toContainText(
    'The change at B no longer works',
  );
  // Saves take turns, so once a later one is confirmed, the warning is stored.
  await button(/^Back$/).click();
  await page.getByRole('tab', { name: 'Lines' }).click();
  await page.getByTestId('line-row').first().click();
  await button('Add to Favorites').click();
  await expect(page.getByText('Saved to Favorites')).toBeVisible();
  await page.reload();
  await expect(button('Review')).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect
    .poll(() => page.evaluate(() => shownNotifications))
    .toMatchObject([{ title: 'Your trip has changed' }]);
});
