import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

beforeEach(() => renderApp({ url: '/tools/spacing' }));

test('a region sets the maximum gap', async () => {
  await fireEvent.press(await screen.findByRole('radio', { name: 'Australia' }));

  expect(screen.getByText('11 pieces, 111.5 mm gap')).toBeOnTheScreen();
});

test('an opening within the maximum gap needs no pieces', async () => {
  await fireEvent.changeText(await screen.findByLabelText('Between posts'), '100');

  expect(screen.getByText('No pieces needed')).toBeOnTheScreen();
});
