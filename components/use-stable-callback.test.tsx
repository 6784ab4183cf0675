import { renderHook } from '@testing-library/react-native';

import { useStableCallback } from './use-stable-callback';

test('calls the latest callback through the function of the first render', async () => {
  const { result, rerender } = await renderHook((value) => useStableCallback(() => value), {
    initialProps: 'first',
  });
  const firstCallback = result.current;

  await rerender('second');

  expect(firstCallback()).toBe('second');
});

test('returns the same function for a new callback', async () => {
  const { result, rerender } = await renderHook((value) => useStableCallback(() => value), {
    initialProps: 'first',
  });
  const firstCallback = result.current;

  await rerender('second');

  expect(result.current).toBe(firstCallback);
});
