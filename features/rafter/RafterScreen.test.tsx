import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

beforeEach(() => renderApp({ url: '/tools/rafter' }));

test('changing the form of the pitch keeps the rafter', async () => {
  expect(await screen.findByText('4656 mm overall')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('radio', { name: 'x in 12' }));

  expect(screen.getByLabelText('Pitch').props.value).toBe('6.93');
  expect(screen.getByText('4656 mm overall')).toBeOnTheScreen();
});

test('warns when the notch passes a third of the rafter', async () => {
  await fireEvent.changeText(await screen.findByLabelText('Seat length'), '140');

  expect(screen.getByText(/70 mm notch is over 63 mm, a third of the depth/)).toBeOnTheScreen();
});

test('an impossible angle gives no pitch in 12', async () => {
  await fireEvent.changeText(await screen.findByLabelText('Pitch'), '225');

  await fireEvent.press(screen.getByRole('radio', { name: 'x in 12' }));

  expect(screen.getByLabelText('Pitch').props.value).toBe('');
});

test('an overhang typed in metres gets the offer of metres', async () => {
  await fireEvent.changeText(await screen.findByLabelText('Overhang'), '0.6');

  await fireEvent.press(await screen.findByRole('button', { name: '0.6 m?' }));

  expect(screen.getByLabelText('Overhang').props.value).toBe('600');
});
