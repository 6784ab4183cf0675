import type { ReactElement } from 'react';

import { FieldGrid } from '@/components/FieldGrid';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { ItemCard } from '@/features/calculator/fields/ItemCard';
import { LengthField } from '@/features/calculator/fields/LengthField';
import type { OpeningInputs } from '@/lib/calculators/models/wall';

import { MIN_PLAUSIBLE_POSITION_MM } from '../wall-presets';

interface Props {
  name: string;
  index: number;
  opening: OpeningInputs;
  onChange: (opening: OpeningInputs) => void;
  onRemove: () => void;
}

export function OpeningCard({ name, index, opening, onChange, onRemove }: Props): ReactElement {
  const bindField = bindFields(
    opening,
    (changed) => onChange(changed.isDoor ? { ...changed, heightMm: changed.headHeightMm } : changed),
    `openings.${index}.`,
  );

  function renderField(
    key: Exclude<keyof OpeningInputs, 'isDoor'>,
    label: string,
    hint?: string,
  ): ReactElement {
    return (
      <LengthField
        label={label}
        accessibilityLabel={`${name} ${label.toLowerCase()}`}
        hint={hint}
        isLong={key !== 'lintelDepthMm'}
        minPlausibleMm={key === 'positionMm' ? MIN_PLAUSIBLE_POSITION_MM : undefined}
        {...bindField(key)}
      />
    );
  }

  return (
    <ItemCard title={name} onRemove={onRemove}>
      <FieldGrid>
        {renderField('positionMm', 'From left end', 'To its left side')}
        {renderField('widthMm', 'Rough width')}
        {!opening.isDoor && renderField('heightMm', 'Rough height')}
        {renderField('headHeightMm', 'Head height', 'Floor to lintel')}
        {renderField('lintelDepthMm', 'Lintel depth', 'From your plans')}
      </FieldGrid>
    </ItemCard>
  );
}
