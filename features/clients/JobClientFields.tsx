import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardSheet } from '@/components/editor/DiscardSheet';
import { SelectField } from '@/components/SelectField';
import { useGate } from '@/features/entitlement/use-gate';
import { useCreateClientAction } from '@/features/entitlement/use-gated-actions';
import { createClientDraft, type ClientDraft } from '@/lib/clients/client-draft';
import type { JobDraft } from '@/lib/jobs/job-draft';
import type { FieldErrors } from '@/lib/text-fields';

import { ClientFields } from './ClientFields';
import { ClientPickerSheet } from './ClientPickerSheet';
import { useClient } from './use-client-queries';

interface Props {
  draft: JobDraft;
  errors: FieldErrors<ClientDraft>;
  onChange: (changes: Partial<JobDraft>) => void;
}

/** The part of the job editor that chooses an existing client or creates one. */
export function JobClientFields({ draft: { clientId, newClient }, errors, onChange }: Props): ReactElement {
  const { isAllowed, requireAccess } = useGate();
  const createClientAction = useCreateClientAction();
  const { data: client } = useClient(clientId);
  const [openSheet, setOpenSheet] = useState<'picker' | 'discard' | null>(null);

  function addNewClient(): void {
    if (requireAccess(createClientAction)) onChange({ newClient: createClientDraft(null) });
  }

  function removeNewClient(): void {
    setOpenSheet(null);
    onChange({ newClient: null });
  }

  if (newClient) {
    const hasText = Object.values(newClient).some(Boolean);
    return (
      <Card>
        <ClientFields
          draft={newClient}
          errors={errors}
          autoFocus
          onChange={(changes) => onChange({ newClient: { ...newClient, ...changes } })}
        />
        <Button
          label="Cancel new client"
          variant="plain"
          onPress={hasText ? () => setOpenSheet('discard') : removeNewClient}
        />
        {openSheet === 'discard' && (
          <DiscardSheet onDiscard={removeNewClient} onClose={() => setOpenSheet(null)} />
        )}
      </Card>
    );
  }
  return (
    <Card>
      <SelectField
        label="Client"
        value={client?.name}
        placeholder="No client"
        onPress={() => setOpenSheet('picker')}
      />
      <Button
        label="New client"
        icon="person-add-outline"
        variant="tinted"
        isLocked={!isAllowed(createClientAction)}
        onPress={addNewClient}
      />
      {openSheet === 'picker' && (
        <ClientPickerSheet
          selectedClientId={client?.id ?? null}
          onSelect={(id) => onChange({ clientId: id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}
