import { TOOLS } from '@/constants/tools';
import { ENTITLEMENTS } from '@/test/entitlements';

import { isActionAllowed } from './gates';

const FREE_TOOL_IDS = ['triangle', 'level', 'running', 'wall', 'concrete'];
const PRO_TOOL_IDS = ['stairs', 'rafter', 'cutlist', 'deck', 'flooring', 'spacing', 'timber'];

const FREE_ACTIONS = [
  ...FREE_TOOL_IDS.map((toolId) => ({ type: 'openTool', toolId })),
  { type: 'createJob', jobCount: 0 },
  { type: 'createClient', clientCount: 0 },
  { type: 'logHours', isFreeJob: true },
  { type: 'addNotes', hasNotes: true },
];

const PRO_ACTIONS = [
  ...PRO_TOOL_IDS.map((toolId) => ({ type: 'openTool', toolId })),
  { type: 'useRakedWall' },
  { type: 'viewWallCutList' },
  { type: 'addWallOpening' },
  { type: 'addNoggings' },
  { type: 'addConcreteSegment' },
  { type: 'setConcreteWaste' },
  { type: 'readAloud' },
  { type: 'createJob', jobCount: 1 },
  { type: 'createJob', jobCount: 40 },
  { type: 'createClient', clientCount: 1 },
  { type: 'logHours', isFreeJob: false },
  { type: 'addNotes', hasNotes: false },
  { type: 'saveCalculation' },
  { type: 'duplicateCalculation' },
  { type: 'viewMaterials' },
  { type: 'share' },
];

test('the table lists every tool', () => {
  expect([...FREE_TOOL_IDS, ...PRO_TOOL_IDS].sort()).toEqual(Object.keys(TOOLS).sort());
});

describe.each([
  ['free', false],
  ['trial', true],
  ['trialExpired', false],
  ['pro', true],
  ['introductoryPeriod', true],
  ['canceled', true],
  ['pastDueInGrace', true],
  ['pastDueAfterGrace', false],
  ['expired', false],
])('entitlement %s', (name, hasProAccess) => {
  const { tier } = ENTITLEMENTS[name];

  test.each(FREE_ACTIONS)('allows %j', (action) => {
    expect(isActionAllowed(tier, action)).toBe(true);
  });

  test.each(PRO_ACTIONS)(`${hasProAccess ? 'allows' : 'locks'} %j`, (action) => {
    expect(isActionAllowed(tier, action)).toBe(hasProAccess);
  });
});
