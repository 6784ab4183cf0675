import { useEffect, useState } from 'react';
import { hideMessage } from 'react-native-flash-message';

import { showError } from '@/components/flash';
import { navigateBack } from '@/components/navigate-back';
import type { Result } from '@/lib/result';

interface Options<Draft, Values, Errors, Saved> {
  initialDraft: Draft;
  validate: (draft: Draft) => Result<Values, Errors>;
  /** Resolves to null if a gate refused the save. */
  save: (values: Values) => Promise<Result<Saved, unknown> | null>;
  /** Navigates away after a save. Goes back by default. */
  onSaved?: (saved: Saved) => void;
}

export interface EditorControls {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  submit: () => Promise<void>;
}

export interface Editor<Draft, Values, Errors> extends EditorControls {
  draft: Draft;
  validation: Result<Values, Errors>;
  /** Empty until the first `submit`; then it follows the draft. */
  errors: Partial<Errors>;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Goes back without asking about unsaved changes. */
  close: () => void;
}

/** The state of a full-screen form, for `EditorScreen`. */
export function useEditor<Draft, Values, Errors, Saved>(
  options: Options<Draft, Values, Errors, Saved>,
): Editor<Draft, Values, Errors> {
  const [initialDraft] = useState(options.initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  const validation = options.validate(draft);

  // Navigation waits for the render in which `hasUnsavedChanges` turns the leave guard off.
  useEffect(() => exit?.navigate(), [exit]);

  async function submit(): Promise<void> {
    setWasSubmitted(true);
    if (!validation.ok) return showError('Not saved yet. Check the fields marked in red.');
    // The message of an earlier attempt must not outlive a successful save.
    if (wasSubmitted) hideMessage();
    setIsSaving(true);
    const result = await options.save(validation.value);
    if (result?.ok) setExit({ navigate: () => (options.onSaved ?? navigateBack)(result.value) });
    else setIsSaving(false);
  }

  return {
    draft,
    validation,
    errors: wasSubmitted && !validation.ok ? validation.error : {},
    hasUnsavedChanges: exit === null && JSON.stringify(draft) !== JSON.stringify(initialDraft),
    isSaving,
    submit,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    // A second call must not go back a second screen.
    close: () => setExit((current) => current ?? { navigate: navigateBack }),
  };
}
