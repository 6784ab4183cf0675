import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { encodeDraft } from '@/lib/calculators/draft-inputs';
import { getDraftKey } from '@/lib/session/storage-keys';
import { launchApp, renderApp } from '@/test/render-app';
import { pressButton, typeText } from '@/test/user-actions';

import { concreteDefinition } from './concrete-definition';

const URL = '/tools/concrete';

const chooseOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

const storeDraft = (app, inputs) =>
  AsyncStorage.setItem(
    getDraftKey(app.account.user.id, 'concrete'),
    encodeDraft(concreteDefinition.model, inputs),
  );

test('a switch of shape and back restores the typed sizes', async () => {
  await renderApp({ url: URL });
  await fireEvent.changeText(await screen.findByLabelText('Slab 1 length'), '5000');

  await chooseOption('Pier');
  await chooseOption('Slab');

  expect(screen.getByText('1.2 m³ of concrete')).toBeOnTheScreen();
});

test('a segment does not inherit the sizes of one that was removed', async () => {
  await renderApp({ url: URL });
  await typeText('Slab 1 length', '5000');
  await chooseOption('Pier');
  await pressButton('Add segment');
  await pressButton('Remove Pier 1');

  await chooseOption('Slab');

  expect(screen.getByLabelText('Slab 1 length').props.value).toBe('3600');
});

test('a slab depth typed in metres gets the offer of metres', async () => {
  await renderApp({ url: URL });

  await fireEvent.changeText(await screen.findByLabelText('Slab 1 depth'), '0.1');

  expect(await screen.findByRole('button', { name: '0.1 m?' })).toBeOnTheScreen();
});

test('a segment that is added past the listed page is shown', async () => {
  const app = await renderApp();
  const {
    segments: [slab],
  } = concreteDefinition.createExample('metric');
  await storeDraft(app, { segments: Array(45).fill(slab), wastePercent: 0 });
  await launchApp(app, URL);

  await pressButton('Add segment');

  expect(screen.getByLabelText('Slab 46 length')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Slab 41 length')).toBeNull();
});

test('waste left from a trial locks the result until it is set to none', async () => {
  const app = await renderApp({ tier: 'free' });
  const inputs = { ...concreteDefinition.createExample('metric'), wastePercent: 10 };
  await storeDraft(app, inputs);
  await launchApp(app, URL);
  expect(await screen.findByText('This needs Pro')).toBeOnTheScreen();

  await chooseOption('None');

  expect(screen.getByText('0.864 m³ of concrete')).toBeOnTheScreen();
});
