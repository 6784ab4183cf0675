import type { DocumentBlock, SharedDocument } from '../document';
import { PAPERS } from '../paper';
import { renderHtml } from './render-html';

const FONTS = { regular: 'UkVH', semibold: 'U0VN' };

function createDocument(blocks: DocumentBlock[]): SharedDocument {
  return { typeName: 'Cut sheet', title: 'Wall', details: [], sections: [{ accent: 'wall', blocks }] };
}

function renderMarks(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({ cells: [`${index + 1}`, `mark-${index}`] }));
  const table: DocumentBlock = { type: 'table', title: 'Studs', columns: ['Stud', 'Mark'], rows };
  return renderHtml(createDocument([table]), PAPERS.metric, FONTS);
}

test('markup in any text stays text', () => {
  const text = '</style></title><img src="x">';
  const value = { label: text, value: text };
  const shapes = [
    {
      kind: 'rectangle' as const,
      style: 'timber' as const,
      x: 0,
      y: 0,
      width: 900,
      height: 300,
      labels: [text],
    },
  ];
  const blocks: DocumentBlock[] = [
    { type: 'summary', caption: text, headline: text, stats: [value] },
    { type: 'notice', tone: 'warning', message: text },
    { type: 'paragraph', title: text, text },
    { type: 'drawing', buildDrawing: () => ({ title: text, summary: text, caption: text, shapes }) },
    {
      type: 'table',
      title: text,
      note: text,
      columns: [text],
      rows: [{ cells: [text], detail: text }],
      total: value,
    },
  ];
  const sections = [{ title: text, accent: 'wall' as const, blocks }];

  const html = renderHtml({ typeName: text, title: text, details: [value], sections }, PAPERS.metric, FONTS);

  expect(html).not.toContain('<img');
});

test.each([
  ['metric', 'size: 595pt 842pt'],
  ['imperial', 'size: 612pt 792pt'],
] as const)('the %s page has %s', (unitSystem, expected) => {
  expect(renderHtml(createDocument([]), PAPERS[unitSystem], FONTS)).toContain(expected);
});

test('the font that drawings are measured in is embedded', () => {
  expect(renderMarks(1)).toMatch(/font-family: SpaceGrotesk_600SemiBold;[^}]*base64,U0VN/);
});

test.each([1, 4, 12, 40, 200])('each of %i rows is printed once, in order', (rowCount) => {
  const expected = Array.from({ length: rowCount }, (_, index) => `mark-${index}`);

  expect(renderMarks(rowCount).match(/mark-\d+/g)).toEqual(expected);
});

test('every part of a long table has the column headings', () => {
  const tables = renderMarks(200).split('<table').slice(1);

  expect(tables.length).toBeGreaterThan(3);
  expect(tables.map((table) => table.includes('>Mark</th>'))).toEqual(tables.map(() => true));
});

test('a line cannot break before a fraction', () => {
  const notice: DocumentBlock = { type: 'notice', tone: 'muted', message: 'Head at 6′ 10 11/16″' };

  expect(renderHtml(createDocument([notice]), PAPERS.imperial, FONTS)).toContain('10\u00a011/16″');
});

test('rows of one height fill side-by-side panels equally', () => {
  const rows = Array.from({ length: 6 }, () => ({ cells: ['2310 mm', '× 2'], detail: 'x'.repeat(80) }));

  const html = renderHtml(createDocument([{ type: 'table', title: 'Timber', rows }]), PAPERS.metric, FONTS);

  const panels = html.split('<table').slice(1);
  expect(panels.map((panel) => panel.match(/<tbody>/g)?.length)).toEqual([3, 3]);
});
