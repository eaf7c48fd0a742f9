import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
test('x', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
