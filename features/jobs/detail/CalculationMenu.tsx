import { useState, type ReactElement } from 'react';

import { showUndo } from '@/components/flash';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { TextField } from '@/components/TextField';
import { TOOLS } from '@/constants/tools';
import { useGate } from '@/features/entitlement/use-gate';
import { openCalculationCopy } from '@/features/jobs/job-routes';
import { FormSheet } from '@/features/jobs/shared/FormSheet';
import { useTransaction } from '@/features/jobs/shared/use-transaction';
import { isCalculationKind } from '@/lib/calculators/registry';
import type { Calculation } from '@/lib/database/rows';
import { calculationTitleSchema } from '@/lib/jobs/job-draft';

interface Props {
  calculation: Calculation;
  onClose: () => void;
}

export function CalculationMenu({
  calculation,
  onRename,
  onClose,
}: Props & { onRename: () => void }): ReactElement {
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

export function RenameCalculationSheet({ calculation, onClose }: Props): ReactElement {
  const runTransaction = useTransaction();
  const [title, setTitle] = useState(calculation.title);
  const parsedTitle = calculationTitleSchema.safeParse(title);

  async function save(): Promise<void> {
    if (!parsedTitle.success) return;
    const changes = { title: parsedTitle.data };
    const result = await runTransaction((transaction) =>
      transaction.update('calculations', calculation, changes),
    );
    if (result.ok) onClose();
  }

  return (
    <FormSheet title="Rename" hasUnsavedText={title !== calculation.title} onSave={save} onClose={onClose}>
      <TextField
        label="Calculation name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={save}
        error={parsedTitle.error?.issues[0]?.message}
      />
    </FormSheet>
  );
}
