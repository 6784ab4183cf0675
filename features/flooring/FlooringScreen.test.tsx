import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

test('a common cover lays the rows out again', async () => {
  await renderApp({ url: '/tools/flooring' });

  await fireEvent.press(await screen.findByRole('radio', { name: '180' }));

  expect(screen.getByText('17 rows, last row 96 mm')).toBeOnTheScreen();
});
