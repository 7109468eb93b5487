import { screen } from '@testing-library/react-native';
import { backend, json } from '../support/fakes/backend';
import { renderApp } from '../support/render-app';

const cafe = { name: 'Cafe Aroma', category: 'Cafe', distanceM: 180 };

async function openWith(places) {
  backend.routes['/places'] = () => json(places);
  await renderApp('/station/central?mode=rail');
  return screen.findAllByTestId('place');
}

test('the credit for places shows once, as plain text', async () => {
  const credit = '© <b>Mappers</b>';
  await openWith([
    { ...cafe, credit },
    { ...cafe, credit },
  ]);
  expect(screen.getByText(credit)).toBeTruthy();
});

test('places show from a backend that sends no credit', async () => {
  expect(await openWith([cafe])).toHaveLength(1);
});
