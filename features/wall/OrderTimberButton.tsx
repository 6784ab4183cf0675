import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useGate } from '@/features/entitlement/use-gate';
import { openTimberOrder } from '@/features/timber/timber-request-store';
import { listWallPieces } from '@/lib/calculators/models/wall';

import type { WallPartProps } from './form/wall-part-props';

const OPEN_TIMBER_ACTION = { type: 'openTool', toolId: 'timber' } as const;

/** Opens the cut list in the timber order. */
export function OrderTimberButton({ inputs, value: wall }: WallPartProps): ReactElement {
  const { isAllowed, requireAccess } = useGate();

  function orderTimber(): void {
    if (!wall || !requireAccess(OPEN_TIMBER_ACTION)) return;
    openTimberOrder({
      thicknessMm: inputs.timberThicknessMm,
      widthMm: inputs.timberDepthMm,
      listPieces: (longestStockMm) => listWallPieces(wall, longestStockMm),
    });
  }

  return (
    <>
      <Button
        label="Work out the timber order"
        icon="cart-outline"
        variant="tinted"
        isLocked={!isAllowed(OPEN_TIMBER_ACTION)}
        onPress={orderTimber}
      />
      {inputs.openings.length > 0 && <Notice tone="muted" message="The timber order leaves out lintels." />}
    </>
  );
}
