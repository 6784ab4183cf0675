import type { CalculationKind } from '@/lib/calculators/calculator-model';

import type { AccentName } from './theme';

export type ToolId = CalculationKind | 'level';

export interface Tool {
  id: ToolId;
  name: string;
  description: string;
  /** Further words that Home's search matches. */
  keywords: string;
  /** Completes the paywall's "Unlock …". */
  featureName: string;
  section: 'Measure and frame' | 'Boards and materials';
  accent: AccentName;
  tier: 'free' | 'pro';
  route: `/tools/${ToolId}`;
  /** The pictogram, stroked on a 24 × 24 grid. */
  iconPath: string;
}

/** Every tool, in Home's order. */
export const TOOLS: Record<ToolId, Tool> = {
  triangle: {
    id: 'triangle',
    name: 'Triangle',
    description: 'Sides, angles, square',
    keywords: 'diagonal pitch pythagoras rise run 345',
    featureName: 'the triangle calculator',
    section: 'Measure and frame',
    accent: 'triangle',
    tier: 'free',
    route: '/tools/triangle',
    iconPath: 'M3 20h18V4L3 20zM15.5 20v-5.5H21',
  },
  running: {
    id: 'running',
    name: 'Running measure',
    description: 'Add up and set out',
    keywords: 'tape total measurements voice marks',
    featureName: 'running measurements',
    section: 'Measure and frame',
    accent: 'brand',
    tier: 'free',
    route: '/tools/running',
    iconPath: 'M2 7.5h20v9H2zM6 7.5v4M10 7.5V10M14 7.5v4M18 7.5V10',
  },
  stairs: {
    id: 'stairs',
    name: 'Stairs',
    description: 'Risers and stringers',
    keywords: 'steps treads going rise staircase',
    featureName: 'the stair calculator',
    section: 'Measure and frame',
    accent: 'stairs',
    tier: 'pro',
    route: '/tools/stairs',
    iconPath: 'M3 21h18V4h-4.5v6H12v5.5H7.5V21',
  },
  wall: {
    id: 'wall',
    name: 'Wall framing',
    description: 'Studs and cut list',
    keywords: 'raked plates noggings openings door window lintel',
    featureName: 'wall framing',
    section: 'Measure and frame',
    accent: 'wall',
    tier: 'free',
    route: '/tools/wall',
    iconPath: 'M3 21h18V3L3 10zM9 21V7.7M15 21V5.3',
  },
  rafter: {
    id: 'rafter',
    name: 'Rafters',
    description: 'Lengths and cuts',
    keywords: 'roof pitch birdsmouth hip jack ridge',
    featureName: 'the rafter calculator',
    section: 'Measure and frame',
    accent: 'rafter',
    tier: 'pro',
    route: '/tools/rafter',
    iconPath: 'M1.5 17 12 5l10.5 12M5 13v6h14v-6M12 5v14',
  },
  level: {
    id: 'level',
    name: 'Spirit level',
    description: 'Level, plumb and fall',
    keywords: 'bubble slope angle inclinometer',
    featureName: 'the spirit level',
    section: 'Measure and frame',
    accent: 'level',
    tier: 'free',
    route: '/tools/level',
    iconPath: 'M2 7.5h20v9H2zM7.5 7.5v9M16.5 7.5v9M14 12a2 2 0 1 1-4 0 2 2 0 0 1 4 0',
  },
  concrete: {
    id: 'concrete',
    name: 'Concrete',
    description: 'Slabs, footings, piers',
    keywords: 'volume cubic bags truck cement',
    featureName: 'the concrete calculator',
    section: 'Boards and materials',
    accent: 'concrete',
    tier: 'free',
    route: '/tools/concrete',
    iconPath: 'M2 10l10-4.5L22 10l-10 4.5zM2 10v4.5L12 19l10-4.5V10M12 14.5V19',
  },
  cutlist: {
    id: 'cutlist',
    name: 'Cut list',
    description: 'Fewest sheets',
    keywords: 'optimiser optimizer plywood panels mdf cabinet',
    featureName: 'the cut-list optimiser',
    section: 'Boards and materials',
    accent: 'cutlist',
    tier: 'pro',
    route: '/tools/cutlist',
    iconPath: 'M3 4h18v16H3zM11 4v16M3 13h8M11 10h10M16 10v10',
  },
  deck: {
    id: 'deck',
    name: 'Deck gaps',
    description: 'Even gaps and marks',
    keywords: 'decking boards spacing',
    featureName: 'the deck calculator',
    section: 'Boards and materials',
    accent: 'deck',
    tier: 'pro',
    route: '/tools/deck',
    iconPath: 'M2.5 4H7v16H2.5zM9.75 4h4.5v16h-4.5zM17 4h4.5v16H17z',
  },
  flooring: {
    id: 'flooring',
    name: 'Flooring',
    description: 'Shiplap rows and rips',
    keywords: 'floorboards cladding expansion gap lining',
    featureName: 'the flooring layout',
    section: 'Boards and materials',
    accent: 'flooring',
    tier: 'pro',
    route: '/tools/flooring',
    iconPath: 'M3 4h18v16H3zM3 9.3h18M3 14.7h18M14 4v5.3M8.5 9.3v5.4M16 14.7V20',
  },
  spacing: {
    id: 'spacing',
    name: 'Equal spacing',
    description: 'Balusters and pickets',
    keywords: 'spindles fence railing battens gap',
    featureName: 'equal spacing',
    section: 'Boards and materials',
    accent: 'spacing',
    tier: 'pro',
    route: '/tools/spacing',
    iconPath: 'M2 5h20M2 19h20M5.25 5v14M9.75 5v14M14.25 5v14M18.75 5v14',
  },
  timber: {
    id: 'timber',
    name: 'Timber order',
    description: 'What to buy and cut',
    keywords: 'lumber stock lengths linear kerf',
    featureName: 'the timber order',
    section: 'Boards and materials',
    accent: 'timber',
    tier: 'pro',
    route: '/tools/timber',
    iconPath: 'M2 5.5h20V10H2zM2 14h20v4.5H2zM9 5.5V10M16 5.5V10M13 14v4.5',
  },
};
