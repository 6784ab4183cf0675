import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

const URL = '/tools/triangle';

test('a common pitch keeps the run and gives the rise', async () => {
  await renderApp({ tier: 'free', url: URL });

  await fireEvent.press(await screen.findByRole('radio', { name: '30°' }));

  expect(screen.getByLabelText('Rise').props.value).toBe('1386');
});

test('clearing the measured diagonal goes back to the diagonal to measure', async () => {
  await renderApp({ tier: 'free', url: URL });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Square check' }));
  await fireEvent.changeText(screen.getByLabelText('Measured diagonal'), '3010');

  await fireEvent.changeText(screen.getByLabelText('Measured diagonal'), '');

  expect(screen.getByText('Diagonal 3000 mm')).toBeOnTheScreen();
});
