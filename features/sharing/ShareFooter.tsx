import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SCREEN_STYLES } from '@/components/Screen';

import type { ShareFormat } from './use-share';

const FORMAT_NAMES = { text: 'Text', csv: 'CSV' };

interface Props<Format> {
  /** Offered beside the PDF. */
  secondFormat: Format;
  pendingFormat: ShareFormat | undefined;
  isDisabled?: boolean;
  onShare: (format: 'pdf' | Format) => void;
}

export function ShareFooter<Format extends keyof typeof FORMAT_NAMES>({
  secondFormat,
  pendingFormat,
  isDisabled,
  onShare,
}: Props<Format>): ReactElement {
  const formatName = FORMAT_NAMES[secondFormat];
  return (
    <>
      <Button
        label={formatName}
        accessibilityLabel={`Share ${formatName}`}
        icon={secondFormat === 'csv' ? 'grid-outline' : 'chatbubble-outline'}
        variant="secondary"
        isLoading={pendingFormat === secondFormat}
        isDisabled={isDisabled}
        onPress={() => onShare(secondFormat)}
      />
      <Button
        label="Share PDF"
        icon="share-outline"
        isLoading={pendingFormat === 'pdf'}
        isDisabled={isDisabled}
        onPress={() => onShare('pdf')}
        style={SCREEN_STYLES.fill}
      />
    </>
  );
}
