import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Presses the last match, which is the sheet's button when a sheet is open. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

/** On iOS, a tab is a button whose label gives its position. */
export function findTab(name: string) {
  return Platform.OS === 'ios'
    ? screen.findByRole('button', { name: new RegExp(`^${name}, tab, \\d of 4$`) })
    : screen.findByRole('tab', { name });
}

export async function openTab(name: string) {
  await fireEvent.press(await findTab(name));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitCredentials(
  { email, password }: { email: string; password: string },
  buttonName = 'Sign in',
) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}
