import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

test('a switch between gap and count keeps the layout', async () => {
  await renderApp({ url: '/tools/deck' });

  await fireEvent.press(await screen.findByRole('radio', { name: 'By count' }));
  expect(screen.getByLabelText('Board count').props.value).toBe('38');
  await fireEvent.press(screen.getByRole('radio', { name: 'By gap' }));

  expect(screen.getByText('38 boards, 4.9 mm gap')).toBeOnTheScreen();
});
