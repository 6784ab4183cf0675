import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

const FIRST_INPUTS = {
  stairs: 'Total rise',
  wall: 'Wall length',
  rafter: 'Span',
  triangle: 'Rise',
  spacing: 'Between posts',
  deck: 'Span',
  flooring: 'Area width',
  concrete: 'Slab 1 length',
  timber: 'Piece 1 length',
  running: 'Segment 1',
};

for (const [kind, label] of Object.entries(FIRST_INPUTS)) {
  test(`${kind} shows its first input without scrolling`, async ({ page, openApp }) => {
    await openApp({ url: `/tools/${kind}` });

    await expect(page.getByRole('textbox', { name: label, exact: true })).toBeInViewport({ ratio: 0.9 });
  });
}
