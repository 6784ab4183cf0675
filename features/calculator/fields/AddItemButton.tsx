import { use, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useGate } from '@/features/entitlement/use-gate';
import type { GatedAction } from '@/lib/entitlement/gates';

import { FormContext } from './form-context';

interface Props {
  label: string;
  accessibilityLabel?: string;
  gatedAction?: GatedAction;
  onPress: () => void;
}

/** Adds an item to a list of inputs. A saved calculation has none. */
export function AddItemButton({
  label,
  accessibilityLabel,
  gatedAction,
  onPress,
}: Props): ReactElement | null {
  const { isReadOnly } = use(FormContext);
  const { isAllowed, requireAccess } = useGate();
  if (isReadOnly) return null;
  return (
    <Button
      label={label}
      accessibilityLabel={accessibilityLabel}
      icon="add"
      variant="tinted"
      isLocked={gatedAction !== undefined && !isAllowed(gatedAction)}
      onPress={() => {
        if (gatedAction === undefined || requireAccess(gatedAction)) onPress();
      }}
    />
  );
}
