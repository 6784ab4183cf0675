import { TOOLS, type ToolId } from '@/constants/tools';

import type { Tier } from './entitlement';

/** The actions that need Pro whatever the account holds. */
type ProActionType =
  | 'useRakedWall'
  | 'viewWallCutList'
  | 'addWallOpening'
  | 'addNoggings'
  | 'addConcreteSegment'
  | 'setConcreteWaste'
  | 'readAloud'
  | 'saveCalculation'
  | 'duplicateCalculation'
  | 'viewMaterials'
  | 'share';

/**
 * An action that a tier can lock. Reading, editing and deleting saved rows, stopping a timer, sync and
 * data export are never locked, so they have no action.
 */
export type GatedAction =
  | { type: ProActionType }
  /** Also covers the tool's set-out view. */
  | { type: 'openTool'; toolId: ToolId }
  /** Counts include archived rows and exclude deleted rows. */
  | { type: 'createJob'; jobCount: number }
  | { type: 'createClient'; clientCount: number }
  /** A new time entry or timer. `isFreeJob` is true for the one job that a free user logs hours on. */
  | { type: 'logHours'; isFreeJob: boolean }
  /** `hasNotes` is true if the saved job already has notes, which stay editable. */
  | { type: 'addNotes'; hasNotes: boolean };

/** Decides every tier gate. */
export function isActionAllowed(tier: Tier, action: GatedAction): boolean {
  if (tier !== 'free') return true;
  switch (action.type) {
    case 'openTool':
      return TOOLS[action.toolId].tier === 'free';
    case 'createJob':
      return action.jobCount === 0;
    case 'createClient':
      return action.clientCount === 0;
    case 'logHours':
      return action.isFreeJob;
    case 'addNotes':
      return action.hasNotes;
    default:
      return false;
  }
}
