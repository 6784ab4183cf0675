import { searchTools } from './search-tools';

test.each([
  ['cutlist', 'Cut list'],
  ['decks', 'Deck gaps'],
  ['walls', 'Wall framing'],
  ['stair calculator', 'Stairs'],
  ['stair calc', 'Stairs'],
  ['3-4-5', 'Triangle'],
  ['3/4/5', 'Triangle'],
  ['birds mouth', 'Rafters'],
  ['bird’s mouth', 'Rafters'],
  ['concrete. ', 'Concrete'],
])('"%s" finds %s', (query, expectedName) => {
  expect(searchTools(query).map(({ name }) => name)).toContain(expectedName);
});

test('every word must match', () => {
  expect(searchTools('stair slab')).toEqual([]);
});

test('a query in another script matches nothing', () => {
  expect(searchTools('лестница')).toEqual([]);
});
