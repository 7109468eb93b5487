import { expect, test } from './support';

const NAME = '<img src=x> {{count}} $t(common.back) & <b>Co</b>';
const ID = 'a/b?c=100%25&d%20e';

test.use({
  metro: {
    feeds: [
      {
        trips: [`A 12:30 > ${ID} 12:40 > C 12:50`, `C 12:30 > ${ID} 12:40`],
        stops: { [ID]: { stop_name: NAME, stop_lat: 34.003, stop_lon: -118 } },
        routes: { R: { route_long_name: NAME } },
      },
    ],
  },
  permissions: ['geolocation'],
  geolocation: { latitude: 34.0027, longitude: -118 },
});

test('markup in a name and URL syntax in an id stay text', async ({
  app,
  page,
}) => {
  const title = page.getByRole('heading', { level: 1 });
  const expectText = async (text: string) => {
    await expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
    await expect(page.locator('img[src=x], b')).toHaveCount(0);
  };
  await app.openOffline('/lines');
  await expectText(NAME);
  await page.getByTestId('line-row').click();
  await expectText(`To ${NAME}`);

  await page.goto('/stations');
  await page.getByRole('button', { name: 'Nearest', exact: true }).click();
  await expect(page.locator('svg text').first()).toBeAttached();
  await page.getByRole('button', { name: `Walk to ${NAME}` }).waitFor();
  await page.getByTestId('nearest-row').getByRole('button').first().click();
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  await expect(page.getByTestId('day-ends')).toBeVisible();
  await expect(title).toHaveText(NAME);
  await page.reload();
  await expect(title).toHaveText(NAME);
  await expectText('12:40');
});
