import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';

interface Props {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: Props): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
