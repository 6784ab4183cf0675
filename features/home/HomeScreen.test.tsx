import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

test('a locked tool opens the Paywall', async () => {
  const app = await renderApp({ tier: 'free' });

  await fireEvent.press(screen.getByRole('button', { name: 'Stairs, needs Pro' }));

  expect(app.getPathname()).toBe('/paywall');
});

test('an unlocked tool opens its calculator', async () => {
  const app = await renderApp();

  await fireEvent.press(screen.getByRole('button', { name: 'Stairs' }));

  expect(app.getPathname()).toBe('/tools/stairs');
});

test('search finds a tool by a word of its trade', async () => {
  await renderApp();

  await fireEvent.changeText(screen.getByLabelText('Search tools'), ' BIRDSMOUTH ');

  expect(screen.getByText('Rafters')).toBeOnTheScreen();
  expect(screen.queryByText('Stairs')).toBeNull();
});
