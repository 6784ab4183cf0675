import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import { DiscardSheet } from './DiscardSheet';

interface Props {
  title: string;
  hasUnsavedText: boolean;
  /** Not called again until it settles. */
  onSave: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a Save button, which asks before it drops typed text. */
export function FormSheet({ title, hasUnsavedText, onSave, onClose, children }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    await onSave();
    setIsSaving(false);
  }

  if (isConfirming) return <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />;
  return (
    <Sheet
      title={title}
      onClose={hasUnsavedText ? () => setIsConfirming(true) : onClose}
      footer={<Button label="Save" icon="checkmark" isLoading={isSaving} onPress={handleSave} />}
    >
      {children}
    </Sheet>
  );
}
