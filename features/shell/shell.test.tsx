import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

test('a tab opens its screen', async () => {
  const app = await renderApp({ url: '/settings' });
  await fireEvent.press(screen.getByRole('tab', { name: 'Jobs' }));
  expect(app.getPathname()).toBe('/jobs');
});
