import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { useEditor } from '@/components/editor/use-editor';
import { RowLoader } from '@/components/RowLoader';
import { useGate } from '@/features/entitlement/use-gate';
import { useCreateClientAction } from '@/features/entitlement/use-gated-actions';
import { useBaseRow } from '@/features/session/use-base-row';
import { useTransaction } from '@/features/session/use-transaction';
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
