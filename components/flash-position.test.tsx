import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { useFlashPositionRequest, useRequestedFlashPosition } from './flash-position';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true));

const renderRequest = (edge, offset) => renderHook(() => useFlashPositionRequest(edge, offset));
const getPosition = async () => (await renderHook(useRequestedFlashPosition)).result.current;

test('a request for the top edge takes precedence over a footer', async () => {
  await renderRequest('bottom', 72);
  await renderRequest('top', 111);

  expect(await getPosition()).toEqual({ edge: 'top', offset: 111 });
});

test('the position returns to the footer when the other request unmounts', async () => {
  await renderRequest('bottom', 72);
  const { unmount } = await renderRequest('top', 111);

  await unmount();

  expect(await getPosition()).toEqual({ edge: 'bottom', offset: 72 });
});

test('a screen under another one requests nothing', async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  await renderRequest('top', 111);

  expect(await getPosition()).toBeUndefined();
});
