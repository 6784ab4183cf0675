import type { EntryDraft } from '@/lib/time/entry-draft';
import type { EntryErrors } from '@/lib/time/resolve-times';

export interface EntryFieldProps {
  draft: EntryDraft;
  errors: EntryErrors;
  onChange: (changes: Partial<EntryDraft>) => void;
}
