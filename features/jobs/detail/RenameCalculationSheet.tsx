import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/editor/FormSheet';
import { TextField } from '@/components/TextField';
import { useTransaction } from '@/features/session/use-transaction';
import type { Calculation } from '@/lib/database/rows';
import { calculationTitleSchema } from '@/lib/jobs/job-draft';

interface Props {
  calculation: Calculation;
  onClose: () => void;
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
