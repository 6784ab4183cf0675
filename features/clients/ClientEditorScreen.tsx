import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { useGate } from '@/features/entitlement/use-gate';
import { EditorScreen } from '@/features/jobs/shared/EditorScreen';
import { RowLoader } from '@/features/jobs/shared/RowLoader';
import { useBaseRow } from '@/features/jobs/shared/use-base-row';
import { useEditor } from '@/features/jobs/shared/use-editor';
import { useCreateClientAction } from '@/features/jobs/shared/use-gated-actions';
import { useTransaction } from '@/features/jobs/shared/use-transaction';
import { createClientDraft, validateClientDraft } from '@/lib/clients/client-draft';
import { getClient } from '@/lib/clients/client-queries';
import type { Client } from '@/lib/database/rows';

import { ClientFields } from './ClientFields';

export function NewClientScreen(): ReactElement {
  return <ClientEditor baseClient={null} />;
}

export function EditClientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RowLoader query={useBaseRow(id, getClient)} name="Client">
      {(client) => <ClientEditor key={client.id} baseClient={client} />}
    </RowLoader>
  );
}

function ClientEditor({ baseClient }: { baseClient: Client | null }): ReactElement {
  const runTransaction = useTransaction();
  const { requireAccess } = useGate();
  const createClientAction = useCreateClientAction();
  const editor = useEditor({
    initialDraft: createClientDraft(baseClient),
    validate: validateClientDraft,
    async save(values) {
      if (baseClient)
        return runTransaction((transaction) => transaction.update('clients', baseClient, values));
      if (!requireAccess(createClientAction)) return null;
      return runTransaction((transaction) => transaction.insert('clients', values));
    },
  });
  return (
    <EditorScreen title={baseClient ? 'Edit client' : 'New client'} saveLabel="Save client" editor={editor}>
      <Card>
        <ClientFields
          draft={editor.draft}
          errors={editor.errors}
          autoFocus={!baseClient}
          onChange={editor.updateDraft}
        />
      </Card>
    </EditorScreen>
  );
}
