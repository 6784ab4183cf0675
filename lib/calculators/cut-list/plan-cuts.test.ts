import { planCuts } from '.';

const SETTINGS = { sheet: { widthMm: 2400, heightMm: 1200 }, kerfMm: 3 };

function createPlacement(xMm, yMm, widthMm, heightMm) {
  return { partIndex: 0, xMm, yMm, widthMm, heightMm };
}

function describeCuts({ cuts }) {
  return cuts.map((cut) => `${cut.kind} ${cut.stage} ${cut.direction} ${cut.distanceMm} ${cut.kerfSide}`);
}

const ROW = [createPlacement(0, 0, 700, 500), createPlacement(703, 0, 900, 500)];

it('measures each cut from the edge of the piece that remains', () => {
  expect(describeCuts(planCuts(SETTINGS, ROW))).toEqual([
    'split 1 horizontal 500 after',
    'split 2 vertical 700 after',
    'split 2 vertical 900 after',
  ]);
});

it('gives a cut its piece and its line in sheet coordinates', () => {
  expect(planCuts(SETTINGS, ROW).cuts[2]).toMatchObject({
    piece: { xMm: 703, yMm: 0, widthMm: 1697, heightMm: 500 },
    line: { x1Mm: 1603, y1Mm: 0, x2Mm: 1603, y2Mm: 500 },
    freedPlacementIndexes: [1],
  });
});

it('lists offcuts largest first, less the kerf', () => {
  expect(planCuts(SETTINGS, ROW).offcuts).toEqual([
    { xMm: 0, yMm: 503, widthMm: 2400, heightMm: 697 },
    { xMm: 1606, yMm: 0, widthMm: 794, heightMm: 500 },
  ]);
});

it('starts in the direction that leaves the larger offcut', () => {
  const { offcuts } = planCuts(SETTINGS, [createPlacement(0, 0, 600, 600)]);
  expect(offcuts[0]).toMatchObject({ widthMm: 1797, heightMm: 1200 });
});

it('trims all four edges first, with the blade on the waste side', () => {
  expect(describeCuts(planCuts({ ...SETTINGS, trimMm: 10 }, [createPlacement(10, 10, 2380, 1180)]))).toEqual([
    'trim 0 horizontal 10 before',
    'trim 0 horizontal 1180 after',
    'trim 0 vertical 10 before',
    'trim 0 vertical 2380 after',
  ]);
});

it('does not count the cut that sizes a single part as a stage', () => {
  const plan = planCuts(SETTINGS, [createPlacement(0, 0, 1000, 1200), createPlacement(1003, 0, 1397, 900)]);
  expect(describeCuts(plan)).toEqual(['split 1 vertical 1000 after', 'size 2 horizontal 900 after']);
  expect(plan.stageCount).toBe(1);
});

it('cuts off a sliver narrower than the kerf, and lists no offcut for it', () => {
  const plan = planCuts(SETTINGS, [createPlacement(0, 0, 2398, 1200)]);
  expect(plan).toMatchObject({ cuts: [{ distanceMm: 2398 }], offcuts: [] });
});

it('needs no cut for a part as large as the sheet', () => {
  expect(planCuts(SETTINGS, [createPlacement(0, 0, 2400, 1200)])).toEqual({
    cuts: [],
    offcuts: [],
    stageCount: 0,
  });
});

it('has no plan for a pinwheel, which no edge-to-edge cut divides', () => {
  const pinwheel = [
    createPlacement(0, 0, 600, 300),
    createPlacement(610, 0, 300, 600),
    createPlacement(310, 610, 600, 300),
    createPlacement(0, 310, 300, 600),
  ];
  expect(planCuts(SETTINGS, pinwheel)).toBeUndefined();
});

it('has no plan for a placement outside the sheet', () => {
  expect(planCuts(SETTINGS, [createPlacement(2000, 0, 600, 300)])).toBeUndefined();
});
