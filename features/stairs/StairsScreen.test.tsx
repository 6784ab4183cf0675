import { fireEvent, screen, within } from '@testing-library/react-native';

import { serializeInputs } from '@/lib/calculators/saved-calculation';
import { launchApp, renderApp } from '@/test/render-app';

import { stairsDefinition } from './stairs-definition';

const URL = '/tools/stairs';

async function renderStairs(options = {}) {
  const app = await renderApp({ url: URL, ...options });
  await screen.findByLabelText('Total rise');
  return app;
}

function renderSavedStairs(inputChanges = {}, tier = 'pro') {
  const inputs = serializeInputs(stairsDefinition.model, stairsDefinition.createExample('metric'));
  const row = { jobId: null, kind: 'stairs', title: 'Garden steps', results: {}, unitsAtSave: 'metric' };
  return renderApp({
    tier,
    seed: (database) =>
      database.write((transaction) =>
        transaction.insert('calculations', { ...row, inputs: { ...inputs, ...inputChanges } }),
      ),
    url: (calculation) => `${URL}?calculationId=${calculation.id}`,
  });
}

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const getFieldText = (label) => screen.getByLabelText(label).props.value;

describe('editing', () => {
  test('recalculates on each keypad key', async () => {
    await renderStairs();
    await fireEvent(screen.getByLabelText('Max riser'), 'focus');

    for (const name of ['1', '5', '0']) {
      await fireEvent.press(within(screen.getByLabelText('Keypad')).getByRole('button', { name }));
    }

    expect(screen.getByText('18 risers at 150 mm')).toBeOnTheScreen();
  });

  test('shows an inline error and no result for unreadable text', async () => {
    await renderStairs();

    await enterText('Total rise', '2x4');

    expect(screen.getByText('Type a length such as 2400 or 2.4 m.')).toBeOnTheScreen();
    expect(screen.queryByText(/risers at/)).toBeNull();
  });

  test('shows the risers, but no going, while the run is empty', async () => {
    await renderStairs();

    await enterText('Available run', '');

    expect(screen.getByText('15 risers at 180 mm')).toBeOnTheScreen();
    expect(screen.queryByText('Going')).toBeNull();
  });

  test('applies the offered correction to metres', async () => {
    await renderStairs();
    await enterText('Total rise', '2.4');

    await pressButton('2.4 m?');

    expect(getFieldText('Total rise')).toBe('2400');
  });

  test('keeps the stored length through a round trip of units', async () => {
    await renderStairs({ units: 'imperial' });
    await enterText('Total rise', '36 1/2');

    await fireEvent.press(screen.getByRole('radio', { name: 'mm' }));
    await fireEvent.press(screen.getByRole('radio', { name: 'ft-in' }));

    expect(getFieldText('Total rise')).toBe('3′ 0 1/2″');
  });

  test('a region fills the maximum riser and adds its checks', async () => {
    await renderStairs();

    await fireEvent.press(screen.getByRole('radio', { name: 'Canada' }));

    expect(getFieldText('Max riser')).toBe('200');
    expect(screen.getByText('Within Canada guidance')).toBeOnTheScreen();
  });

  test('Undo brings back the inputs that Reset replaced', async () => {
    await renderStairs();
    await enterText('Total rise', '3000');
    await pressButton('Reset');
    expect(getFieldText('Total rise')).toBe('2700');

    await pressButton('Undo');

    expect(getFieldText('Total rise')).toBe('3000');
  });

  test('an Undo after leaving the screen still restores the inputs', async () => {
    const app = await renderStairs();
    await enterText('Total rise', '3000');
    await pressButton('Reset');
    await pressButton('Back');

    await pressButton('Undo');

    await launchApp(app, URL);
    expect((await screen.findByLabelText('Total rise')).props.value).toBe('3000');
  });

  test('reopens with unfinished inputs after a restart', async () => {
    const app = await renderStairs();
    await enterText('Total rise', '3000');
    await enterText('Nosing', '');

    await launchApp(app, URL);

    expect((await screen.findByLabelText('Total rise')).props.value).toBe('3000');
    expect(getFieldText('Nosing')).toBe('');
  });

  test('copies a tapped result', async () => {
    const app = await renderStairs();

    await pressButton('Stringer: 4313');

    expect(await app.services.clipboard.getText()).toBe('4313');
  });

  test('is locked for a free user who follows a link', async () => {
    await renderApp({ url: URL, tier: 'free' });

    expect(await screen.findByText('Stairs is a Pro tool')).toBeOnTheScreen();
  });
});

describe('a saved calculation', () => {
  test('opens read-only for a free user', async () => {
    await renderSavedStairs({}, 'free');

    expect(await screen.findByText('15 risers at 180 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total rise').props.readOnly).toBe(true);
  });

  test('becomes editable when duplicated', async () => {
    await renderSavedStairs({ totalRiseMm: 2600 });

    await pressButton('Duplicate');

    expect(await screen.findByRole('button', { name: 'Save to job' })).toBeOnTheScreen();
    expect(getFieldText('Total rise')).toBe('2600');
  });

  test('Undo brings back the unsaved inputs that an edited copy replaced', async () => {
    const app = await renderSavedStairs();
    await launchApp(app, URL);
    await screen.findByLabelText('Total rise');
    await enterText('Total rise', '3000');
    await launchApp(app, `${URL}?calculationId=${app.seeded.id}&duplicate=1`);
    await screen.findByRole('button', { name: 'Reset' });
    await enterText('Total rise', '2500');

    await pressButton('Undo');

    expect(getFieldText('Total rise')).toBe('3000');
  });

  test('asks for an update when a newer version saved it', async () => {
    await renderSavedStairs({ schemaVersion: 99 });

    expect(await screen.findByText('Update Storypole to open this')).toBeOnTheScreen();
  });
});
