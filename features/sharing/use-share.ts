import { useRef, useState } from 'react';

import { showError } from '@/components/flash';
import { useUnits } from '@/features/preferences/use-units';
import { useServices } from '@/features/services/services-context';
import type { SharedDocument } from '@/lib/sharing/document';

import { sharePdf, shareText } from './share-document';

export type ShareFormat = 'pdf' | 'text' | 'csv' | 'json';

export interface Sharing {
  /** The format being prepared, or open in the system's share sheet. */
  pendingFormat: ShareFormat | undefined;
  /** Ignores `operation` while another is pending, which Android would refuse. Flashes a failure. */
  runShare: (format: ShareFormat, operation: () => Promise<void>) => void;
  shareDocument: (format: 'pdf' | 'text', createDocument: () => SharedDocument) => void;
}

export function useShare(): Sharing {
  const services = useServices();
  const { unitSystem } = useUnits();
  const [pendingFormat, setPendingFormat] = useState<ShareFormat>();
  const isPending = useRef(false);

  const runShare: Sharing['runShare'] = (format, operation) => {
    if (isPending.current) return;
    isPending.current = true;
    setPendingFormat(format);
    // `then` turns an exception from building the document into a rejection.
    Promise.resolve()
      .then(operation)
      .catch(() => showError('That couldn’t be shared. Check that the phone has free space, then try again.'))
      .finally(() => {
        isPending.current = false;
        setPendingFormat(undefined);
      });
  };

  const shareDocument: Sharing['shareDocument'] = (format, createDocument) =>
    runShare(format, () =>
      format === 'pdf'
        ? sharePdf(services, createDocument(), unitSystem)
        : shareText(services, createDocument()),
    );

  return { pendingFormat, runShare, shareDocument };
}
