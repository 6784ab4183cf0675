import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '@/test/render-app';

afterEach(() => jest.restoreAllMocks());

test.each([1, 1.12, 1.35, 2])('a short phone can expand the drawing at text scale %d', async (fontScale) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 375, height: 667, scale: 2, fontScale });

  await renderApp({ url: '/tools/stairs' });

  expect(await screen.findByRole('button', { name: 'Expand drawing' })).toBeOnTheScreen();
});
