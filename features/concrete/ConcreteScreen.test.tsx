import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { encodeDraft } from '@/lib/calculators/draft-inputs';
import { launchApp, renderApp } from '@/test/render-app';

import { concreteDefinition } from './concrete-definition';

const URL = '/tools/concrete';

const chooseOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

test('a switch of shape and back restores the typed sizes', async () => {
  await renderApp({ url: URL });
  await fireEvent.changeText(await screen.findByLabelText('Slab 1 length'), '5000');

  await chooseOption('Pier');
  await chooseOption('Slab');

  expect(screen.getByText('1.2 m³ of concrete')).toBeOnTheScreen();
});

test('waste left from a trial locks the result until it is set to none', async () => {
  const app = await renderApp({ tier: 'free' });
  const inputs = { ...concreteDefinition.createExample('metric'), wastePercent: 10 };
  await AsyncStorage.setItem(
    `account:${app.account.user.id}:calculator:concrete`,
    encodeDraft(concreteDefinition.model, inputs),
  );
  await launchApp(app, URL);
  expect(await screen.findByText('This needs Pro')).toBeOnTheScreen();

  await chooseOption('None');

  expect(screen.getByText('0.864 m³ of concrete')).toBeOnTheScreen();
});
