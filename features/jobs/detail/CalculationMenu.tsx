import type { ReactElement } from 'react';

import { showUndo } from '@/components/flash';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { TOOLS } from '@/constants/tools';
import { useGate } from '@/features/entitlement/use-gate';
import { openCalculationCopy } from '@/features/jobs/job-routes';
import { useTransaction } from '@/features/session/use-transaction';
import { isCalculationKind } from '@/lib/calculators/registry';
import type { Calculation } from '@/lib/database/rows';

interface Props {
  calculation: Calculation;
  onRename: () => void;
  onClose: () => void;
}

export function CalculationMenu({ calculation, onRename, onClose }: Props): ReactElement {
  const runTransaction = useTransaction();
  const { isAllowed, requireAccess } = useGate();
  const { id, kind, title } = calculation;

  async function deleteCalculation(): Promise<void> {
    const result = await runTransaction((transaction) => transaction.softDelete('calculations', id));
    if (!result.ok) return;
    showUndo(`${title} deleted`, () =>
      runTransaction((transaction) => transaction.restore('calculations', id)),
    );
  }

  const items: MenuItem[] = [{ label: 'Rename', icon: 'create-outline', onPress: onRename }];
  if (isCalculationKind(kind)) {
    items.push({
      label: 'Duplicate',
      hint: 'Opens a copy that you can change',
      icon: 'copy-outline',
      isLocked: !isAllowed({ type: 'duplicateCalculation' }),
      onPress() {
        if (requireAccess({ type: 'duplicateCalculation' })) openCalculationCopy(TOOLS[kind], id);
      },
    });
  }
  items.push({ label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteCalculation });
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
