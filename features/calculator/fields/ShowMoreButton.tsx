import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

/** How many rows a long list of inputs renders at first, and how many each press adds. */
export const LIST_PAGE_SIZE = 40;

interface Props {
  itemCount: number;
  listedCount: number;
  onChange: (listedCount: number) => void;
}

export function ShowMoreButton({ itemCount, listedCount, onChange }: Props): ReactElement | null {
  if (itemCount <= listedCount) return null;
  return (
    <Button
      label={`Show more (${itemCount - listedCount} left)`}
      variant="secondary"
      onPress={() => onChange(listedCount + LIST_PAGE_SIZE)}
    />
  );
}
