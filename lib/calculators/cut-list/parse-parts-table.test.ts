import { MAX_TABLE_BYTE_COUNT, parsePartsTable } from './parse-parts-table';

const EXPECTED_PARTS = [
  { name: 'Side', widthMm: 720, heightMm: 560.5, quantity: 2, canRotate: true },
  { name: 'Étagère', widthMm: 864, heightMm: 300, quantity: 3, canRotate: true },
];

function parseMetric(text) {
  return parsePartsTable(text, 'metric');
}

describe('table forms', () => {
  it.each([
    ['commas', 'Name,Width,Height,Quantity\nSide,720,560.5,2\nÉtagère,864,300,3\n'],
    ['semicolons and decimal commas', 'LABEL;LENGTH;WIDTH;QTY\r\nSide;720;560,5;2\r\nÉtagère;864;300;3\r\n'],
    ['title and empty rows', 'Kitchen,,,\n,,,\nPart,Width,Height,Qty\nSide,720,560.5,2\n\nÉtagère,864,300,3'],
    [
      'tabs under a title with commas',
      'Kitchen, oak, 18 mm\nQty\tHeight\tWidth\tName\n2\t560,5\t720\tSide\n3\t300\t864\tÉtagère',
    ],
    [
      'a byte order mark and quotes',
      '\uFEFF"Name","Width","Height","Qty"\n"Side","720","560,5","2"\n"Étagère","864","300","3"',
    ],
    ['mixed line endings', 'Name,Width,Height,Qty\r\nSide,720,560.5,2\nÉtagère,864,300,3\r'],
    ['a thickness under Height', 'Name,Length,Width,Height,Qty\nSide,720,560.5,18,2\nÉtagère,864,300,18,3'],
    ['units in the header', 'Name;Length (m);width_cm;Qty.\nSide;0,720;56,05;2\nÉtagère;0,864;300 mm;3'],
    [
      'a repeated header and a total',
      'Name,Width,Height,Qty\nSide,720,560.5,2\nName,Width,Height,Qty\nÉtagère,864,300,3\nTotal,1584,860.5,5',
    ],
  ])('reads %s', (_form, text) => {
    expect(parseMetric(text).value).toEqual(EXPECTED_PARTS);
  });

  it('defaults to one unnamed part that may rotate', () => {
    expect(parseMetric('Width,Height\n600,300').value).toEqual([
      { widthMm: 600, heightMm: 300, quantity: 1, canRotate: true },
    ]);
  });
});

describe('sizes', () => {
  it.each([
    ['Width', '36 1/2', 'imperial', 927.1],
    ['Width', `3' 0 1/2"`, 'metric', 927.1],
    ['Width', '23,625', 'imperial', 600.075],
    ['Width (in)', '36-1/2', 'metric', 927.1],
    ['Width (mm)', '927', 'imperial', 927],
    ['Width', '2.100E+03', 'metric', 2100],
    ['Width (ft)', '8', 'metric', 2438.4],
    ['Width (m)', '1,200', 'metric', 1200],
    ['Width (cm)', '60 + 12', 'metric', 720],
  ])('reads %s %s in %s', (title, cell, unitSystem, expectedMm) => {
    expect(parsePartsTable(`${title};Height\n${cell};10`, unitSystem).value[0].widthMm).toBe(expectedMm);
  });
});

describe('quantities', () => {
  it.each(['Quantity (pcs)', 'Qty required', 'Total qty', "Q'ty", 'No. of pieces', 'Number off'])(
    'reads the column %s',
    (title) => {
      expect(parseMetric(`Width,Height,${title}\n600,300,4`).value[0].quantity).toBe(4);
    },
  );

  it('does not take a count of something else as the quantity', () => {
    expect(parseMetric('Width,Height,Edge qty\n600,300,4').value[0].quantity).toBe(1);
  });

  it('prefers Grain to Grain match', () => {
    expect(parseMetric('Width,Height,Grain match,Grain\n600,300,no,yes').value[0].canRotate).toBe(false);
  });

  it('prefers a plain title to one that only mentions a quantity', () => {
    expect(parseMetric('Width,Height,Qty in stock,Qty\n600,300,9,4').value[0].quantity).toBe(4);
  });
});

describe('rotation', () => {
  it.each([
    ['Rotate', 'No', false],
    ['Rotate', 'TRUE', true],
    ['Rotate', '', true],
    ['Grain', 'yes', false],
    ['Can rotate? (Y/N)', 'N', false],
    ['Rotatable', 'no', false],
    ['Grain (yes/no)', 'yes', false],
    ['Grain match', 'yes', false],
    ['Grain', 'none', true],
    ['Grain', '', true],
  ])('reads %s "%s"', (title, cell, canRotate) => {
    expect(parseMetric(`Width,Height,${title}\n600,300,${cell}`).value[0].canRotate).toBe(canRotate);
  });
});

describe('errors', () => {
  it('names the line, column and text of a bad cell, counting title and empty rows', () => {
    expect(parseMetric('Kitchen\nName,Width,Height,Qty\n\nTop,600,300,1\nSide,wide,560,2\n').error).toEqual({
      code: 'invalid_row',
      reason: 'invalid_length',
      line: 5,
      column: 'Width',
      text: 'wide',
    });
  });

  it.each([
    ['missing_size', 'Side,,,2,'],
    ['length_out_of_range', 'Side,-720,560,2,'],
    ['ambiguous_length', 'Side,1.200,560,2,'],
    ['invalid_quantity', 'Side,720,560,1.5,'],
    ['invalid_quantity', 'Side,720,560,0,'],
    ['invalid_yes_no', 'Side,720,560,2,maybe'],
    ['name_too_long', `${'a'.repeat(81)},720,560,2,`],
    ['extra_cell', 'Side,720,560,5,1,no'],
    ['invalid_quotes', '"Side,720,560,2,\nTop,600,300,1,'],
  ])('reports %s', (reason, row) => {
    const { error } = parseMetric(`Name,Width,Height,Qty,Grain\n${row}`);
    expect(error).toMatchObject({ code: 'invalid_row', reason, line: 2 });
  });

  it('reports two columns with one meaning', () => {
    const { error } = parseMetric('Width,Height,Qty,Quantity\n600,300,1,2');
    expect(error).toMatchObject({ reason: 'duplicate_column', line: 1, column: 'Quantity' });
  });

  it.each(['', 'Side,720,560,2', 'Length (yd),Width\n1,2'])('reports no header in "%s"', (text) => {
    expect(parseMetric(text).error).toEqual({ code: 'missing_header' });
  });

  it('reports a header without rows', () => {
    expect(parseMetric('Width,Height\n\n').error).toEqual({ code: 'no_parts' });
  });

  it('refuses more than 2,000 pieces', () => {
    expect(parseMetric('Width,Height,Qty\n600,300,2000\n600,300,1').error.code).toBe('too_many_items');
  });

  it('refuses more than 1 MB, counted in bytes', () => {
    const title = 'é'.repeat(MAX_TABLE_BYTE_COUNT / 2);
    expect(parseMetric(`${title}\nWidth,Height\n600,300`).error).toEqual({ code: 'file_too_large' });
  });
});
