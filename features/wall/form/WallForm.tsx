import type { ReactElement } from 'react';

import { Section } from '@/components/Section';

import { FramingCard } from './FramingCard';
import { IntersectionsSection } from './IntersectionsSection';
import { NoggingsSection } from './NoggingsSection';
import { OpeningsSection } from './OpeningsSection';
import type { WallPartProps } from './wall-part-props';
import { WallSizeCard } from './WallSizeCard';

export function WallForm(props: WallPartProps): ReactElement {
  return (
    <>
      <WallSizeCard {...props} />
      {!props.isReadOnly && <Section title="Openings, joining walls, noggings" />}
      <OpeningsSection {...props} />
      <IntersectionsSection {...props} />
      <NoggingsSection {...props} />
      <Section title="Timber and layout">
        <FramingCard {...props} />
      </Section>
    </>
  );
}
