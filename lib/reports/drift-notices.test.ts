import { listDriftNotices } from './drift-notices';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };

function getMessage(lengthMm, repeatCount) {
  return listDriftNotices({ name: 'gap', gaugeName: 'spacers', lengthMm, repeatCount }, METRIC)[0].message;
}

test('gives the exact gap when the headline rounds it to the spacer', () => {
  expect(getMessage(124.96, 150)).toBe(
    'The exact gap is 124.96 mm. Use the marks: 125 mm spacers drift 6 mm.',
  );
});

test('leaves the exact gap out when the headline shows its decimal', () => {
  expect(getMessage(4.9, 40)).toBe('Use the marks: 5 mm spacers drift 4 mm.');
});
