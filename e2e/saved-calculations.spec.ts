import { SAMPLE_JOB } from '@/test/database/sample-values';

import { chooseOption, fillFields, getField } from './support/calculator';
import { expect, test } from './support/fixtures';
import { getButton } from './support/jobs';
import { readSharedFile } from './support/sharing';

/** `text` is typed in `field` and gives `headline`. The tab `marksTab` opens a list whose second mark is `mark`. */
const CASES = [
  {
    tool: 'stairs',
    field: 'Total rise',
    text: '2625',
    headline: '14 risers at 187.5 mm',
    marksTab: 'Marks',
    mark: '328',
  },
  {
    tool: 'wall',
    field: 'Wall length',
    text: '3000',
    headline: '6 studs at 600 centres',
    marksTab: 'Studs',
    mark: '578',
  },
  {
    tool: 'deck',
    field: 'Span',
    text: '945',
    headline: '10 boards, 5 mm gap',
    marksTab: 'Marks',
    mark: '95',
  },
  {
    tool: 'flooring',
    field: 'Area width',
    text: '640',
    headline: '5 rows, last row 100 mm',
    marksTab: 'Marks',
    mark: '140',
  },
  {
    tool: 'spacing',
    field: 'Between posts',
    text: '486',
    headline: '3 pieces, 90 mm gap',
    marksTab: 'Marks',
    mark: '222',
  },
  { tool: 'concrete', field: 'Slab 1 length', text: '5000', headline: '1.2 m³ of concrete' },
  { tool: 'triangle', field: 'Rise', text: '1000', headline: 'Diagonal 2600 mm' },
  { tool: 'rafter', field: 'Span', text: '5135', headline: '3464 mm overall' },
  { tool: 'timber', field: 'Piece 1 length', text: '5900', headline: '8 lengths' },
  { tool: 'cutlist', formTab: 'Sheet', field: 'Sheet height', text: '6000', headline: '1 sheet' },
];

for (const { tool, formTab, field, text, headline, marksTab, mark } of CASES) {
  test(`a ${tool} calculation is saved, reopened, shared and duplicated`, async ({ page, openApp }) => {
    await openApp({ seed: (account) => account.insertRow('jobs', SAMPLE_JOB), url: `/tools/${tool}` });
    const input = getField(page, field);
    const result = page.getByRole('button', { name: headline });

    await test.step('save to a job', async () => {
      if (formTab) await chooseOption(page, formTab);
      await fillFields(page, { [field]: text });
      await expect(result).toBeVisible();
      await getButton(page, 'Save to job').click();
      await expect(page.getByRole('dialog').getByText(SAMPLE_JOB.name)).toBeVisible();
      await getField(page, 'Calculation name').fill('Saved sample');
      await getButton(page, 'Save').click();
      await getButton(page, 'Open job').click();
    });

    await test.step('reopen read-only', async () => {
      await getButton(page, /^Saved sample/).click();
      await expect(getButton(page, 'Duplicate')).toBeVisible();
      if (formTab) await chooseOption(page, formTab);
      await expect(input).toHaveValue(text);
      await expect(input).not.toBeEditable();
    });

    await test.step('share as text', async () => {
      await getButton(page, 'Share').click();
      const file = await readSharedFile(getButton(page, /Just the numbers/));
      expect(file.text).toContain(headline);
    });

    await test.step('duplicate', async () => {
      await getButton(page, 'Duplicate').click();
      if (formTab) await chooseOption(page, formTab);
      await expect(input).toBeEditable();
      await expect(input).toHaveValue(text);
      await expect(result).toBeVisible();
    });

    if (!marksTab) return;
    await test.step('set out the marks', async () => {
      await chooseOption(page, marksTab);
      await getButton(page, 'Set out the marks').click();
      await getButton(page, 'Next mark').click();
      await expect(page.getByRole('heading', { name: mark, exact: true })).toBeVisible();
    });
  });
}
