import type { ReactElement } from 'react';

import { TextField } from '@/components/TextField';
import type { ClientDraft } from '@/lib/clients/client-draft';
import type { FieldErrors } from '@/lib/text-fields';

interface Props {
  draft: ClientDraft;
  errors: FieldErrors<ClientDraft>;
  autoFocus: boolean;
  onChange: (changes: Partial<ClientDraft>) => void;
}

export function ClientFields({ draft, errors, autoFocus, onChange }: Props): ReactElement {
  return (
    <>
      <TextField
        label="Client name"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        value={draft.name}
        onChangeText={(name) => onChange({ name })}
        error={errors.name}
      />
      <TextField
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        value={draft.phone}
        onChangeText={(phone) => onChange({ phone })}
        error={errors.phone}
      />
      <TextField
        label="Email"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.email}
        onChangeText={(email) => onChange({ email })}
        error={errors.email}
      />
    </>
  );
}
