import { joinFractions } from './join-fractions';

test('joins each fraction to its whole number and leaves other spaces', () => {
  expect(joinFractions('2′ 3 13/16″ × 4 1/2″, 3 rows')).toBe('2′ 3\u00A013/16″ × 4\u00A01/2″, 3 rows');
});
