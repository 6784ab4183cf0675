import { createFileName } from './file-name';

test.each([
  ['North wall', 'North wall - Cut sheet'],
  ['Café 2/14 “Sample” St', 'Café 2 14 “Sample” St - Cut sheet'],
  ['../../notes', 'notes - Cut sheet'],
  ['Deck [rev\n#2]', 'Deck rev 2 - Cut sheet'],
  ['???', 'Cut sheet'],
])('%j is named %j', (title, expected) => {
  expect(createFileName(title, 'Cut sheet')).toBe(expected);
});

test('the longest name fits 255 bytes', () => {
  expect(Buffer.byteLength(`${createFileName('🔨'.repeat(80), 'Cut sheet')}.pdf`)).toBeLessThanOrEqual(255);
});
