import { fireEvent, screen } from '@testing-library/react-native';

import { serializeInputs } from '@/lib/calculators/saved-calculation';
import { launchApp, renderApp } from '@/test/render-app';
import { pressButton, typeText } from '@/test/user-actions';

import { cutListDefinition } from './cut-list-definition';
import { writeLayout } from './search/layout-storage';

const URL = '/tools/cutlist';
const PART = { name: 'Door', widthMm: 400, heightMm: 400, quantity: 2, canRotate: true };
const INPUTS = { sheet: { widthMm: 2440, heightMm: 1220 }, kerfMm: 3, parts: [PART] };
const ONE_PART_SHEET = { placements: [{ partIndex: 0, xMm: 0, yMm: 0, widthMm: 400, heightMm: 400 }] };
/** No search would give this: both parts fit one sheet. */
const TWO_SHEET_LAYOUT = {
  sheets: [ONE_PART_SHEET, ONE_PART_SHEET],
  wastePercent: 94.6,
  sheetCountLowerBound: 1,
};

async function pasteTable(text) {
  const app = await renderApp({ url: URL });
  await app.services.clipboard.setText(text);
  await pressButton('Import a list');
  await pressButton('Paste from a spreadsheet');
  return app;
}

async function storeTwoSheetLayout() {
  const app = await pasteTable('Name,Width,Height,Qty\nDoor,400,400,2');
  await pressButton('Replace my list');
  await launchApp(app, '/');
  await writeLayout(app.account.user.id, INPUTS, TWO_SHEET_LAYOUT);
  return app;
}

test('pasted parts are added only after the preview', async () => {
  await pasteTable('Name\tWidth\tHeight\tQty\nDoor\t400\t400\t2');
  expect(await screen.findByText('2 parts found')).toBeOnTheScreen();

  await pressButton('Add to my list');

  expect(await screen.findByRole('button', { name: 'Parts: 24' })).toBeOnTheScreen();
});

test('the preview warns when no quantity was read', async () => {
  await pasteTable('Width,Height,How many\n400,400,2\n600,300,8');

  expect(await screen.findByText(/^Every quantity is 1/)).toBeOnTheScreen();
});

test('a part that is added to a full page stays listed', async () => {
  await pasteTable(`Width,Height\n${'100,100\n'.repeat(40)}`);
  await pressButton('Replace my list');
  await pressButton('Add a part');
  await typeText('Part AO width', '300');
  await typeText('Part AO height', '200');

  await pressButton('Done');

  expect(screen.getByText('300 × 200')).toBeOnTheScreen();
});

test('a bad cell is named by row and column', async () => {
  await pasteTable('Name,Width,Height\nSide,wide,560');

  expect(await screen.findByText('Row 2, Width: “wide” is not a length.')).toBeOnTheScreen();
});

test('the search improves on first-fit', async () => {
  // First-fit pairs the two widest parts, which leaves no room for a third on that sheet.
  await pasteTable('Width,Height,Qty\n970,1220,2\n720,1220,4');

  await pressButton('Replace my list');

  expect(await screen.findByText('2 sheets', {}, { timeout: 60_000 })).toBeOnTheScreen();
});

test('the last layout comes back after a restart, without a new search', async () => {
  const app = await storeTwoSheetLayout();

  await launchApp(app, URL);

  expect(await screen.findByText('2 sheets')).toBeOnTheScreen();
});

test('a longer search improves on the stored layout', async () => {
  const app = await storeTwoSheetLayout();
  await launchApp(app, URL);
  await screen.findByText('2 sheets');

  await pressButton('Search longer');

  expect(await screen.findByText('1 sheet', {}, { timeout: 60_000 })).toBeOnTheScreen();
});

test('a saved layout reopens exactly as it was saved', async () => {
  const inputs = serializeInputs(cutListDefinition.model, INPUTS);
  const row = {
    jobId: null,
    kind: 'cutlist',
    title: 'Doors',
    inputs,
    results: TWO_SHEET_LAYOUT,
    unitsAtSave: 'metric',
  };

  await renderApp({
    seed: (database) => database.write((transaction) => transaction.insert('calculations', row)),
    url: ({ id }) => `${URL}?calculationId=${id}`,
  });

  expect(await screen.findByText('2 sheets')).toBeOnTheScreen();
});

test('the steps walk through the cuts', async () => {
  await renderApp({ url: URL });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Cut order' }));
  await pressButton('Start cutting');

  await pressButton('Next cut');

  expect(screen.getByText('Cut 1.2')).toBeOnTheScreen();
});

test('renaming a part keeps the searched layout', async () => {
  await pasteTable('Width,Height,Qty\n970,1220,2\n720,1220,4');
  await pressButton('Replace my list');
  await screen.findByText('2 sheets', {}, { timeout: 60_000 });
  await pressButton(/Part A/);

  await fireEvent.changeText(screen.getByLabelText('Part A name'), 'Door');

  expect(screen.getByText('2 sheets')).toBeOnTheScreen();
});
