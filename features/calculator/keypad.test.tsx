import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { renderApp } from '@/test/render-app';

const getField = () => screen.getByLabelText('Max riser');
const getKey = (name) => within(screen.getByLabelText('Keypad')).getByRole('button', { name });

async function openKeypad() {
  await renderApp({ url: '/tools/stairs' });
  await fireEvent(await screen.findByLabelText('Max riser'), 'focus');
}

afterEach(() => jest.restoreAllMocks());

test('keeps every digit when taps arrive before a render', async () => {
  await openKeypad();
  const keys = ['1', '5', '0'].map(getKey);

  await act(() => keys.forEach((key) => key.props.onClick({ nativeEvent: {} })));

  expect(getField().props.value).toBe('150');
});

test('selects the text that the first key will replace', async () => {
  await openKeypad();

  expect(getField().props.selection).toEqual({ start: 0, end: getField().props.value.length });
});

test('puts the caret at the end after a key', async () => {
  await openKeypad();

  await fireEvent.press(getKey('1'));

  expect(getField().props.selection).toEqual({ start: 1, end: 1 });
});

test('dismisses the system keyboard on Android only', async () => {
  jest.mocked(KeyboardController.dismiss).mockClear();

  await openKeypad();

  const expectedCalls = Platform.OS === 'android' ? [[{ keepFocus: true }]] : [];
  expect(jest.mocked(KeyboardController.dismiss).mock.calls).toEqual(expectedCalls);
});

test('leaves the back action to a screen that covers it', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const app = await renderApp({ url: '/tools/stairs' });
  await fireEvent(await screen.findByLabelText('Max riser'), 'focus');
  await act(() => router.push('/set-out'));

  await act(() => void [...handlers].reverse().some((handler) => handler()));

  expect(app.getPathname()).toBe('/tools/stairs');
});
