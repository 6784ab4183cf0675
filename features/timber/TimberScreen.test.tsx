import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';
import { createCalculation } from '@/test/sample-calculations';
import { pressButton } from '@/test/user-actions';

test('a long list of pieces is rendered a page at a time', async () => {
  const pieces = Array.from({ length: 45 }, (_, index) => ({ lengthMm: 500 + index, quantity: 1 }));
  const row = { ...createCalculation('timber', 'Studs', { pieces }), jobId: null };
  await renderApp({
    seed: (database) => database.write((transaction) => transaction.insert('calculations', row)),
    url: ({ id }) => `/tools/timber?calculationId=${id}`,
  });
  await screen.findByLabelText('Piece 40 length');
  expect(screen.queryByLabelText('Piece 41 length')).toBeNull();

  await pressButton('Show more (5 left)');

  expect(screen.getByLabelText('Piece 45 length')).toBeOnTheScreen();
});
