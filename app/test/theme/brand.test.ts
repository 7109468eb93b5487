import { screen } from '@testing-library/react-native';
import { LIGHT } from '@/core/theme/palette';
import { renderApp } from '../support/render-app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const brand = { name: 'Tram & {{Bus}}', color: '#002060' };
  const expoConfig = { ...actual.default.expoConfig, extra: { brand } };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig },
  };
});

test('the first run has the build’s name and colour', async () => {
  await renderApp('/', { installed: false });
  expect(await screen.findByText('Download schedule database')).toHaveStyle({
    color: '#FFFFFF',
  });
  expect(screen.getByRole('button', { name: /^Download/ })).toHaveStyle({
    backgroundColor: '#002060',
  });
  expect(screen.getByText('Tram & {{Bus}}')).toBeOnTheScreen();
});

test('green that means something stays green', () => {
  expect(LIGHT).toMatchObject({ accent: '#002060', good: '#1B7A34' });
});
