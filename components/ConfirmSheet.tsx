import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading,
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">{message}</Text>
    </Sheet>
  );
}
