import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';

import { StockLengthsCard } from './StockLengthsCard';
import type { TimberPartProps } from './timber-part-props';

export function StockForm(props: TimberPartProps): ReactElement {
  const { inputs, setInputs } = props;
  const bindField = bindFields(inputs, setInputs);

  // The size only labels the order, so an empty field is no error.
  function renderSizeField(key: 'widthMm' | 'thicknessMm', label: string): ReactElement {
    const { fieldId, value, onChange } = bindField(key);
    return (
      <LengthField
        label={label}
        placeholder="Optional"
        fieldId={fieldId}
        value={value ?? NaN}
        onChange={(sizeMm) => onChange(Number.isNaN(sizeMm) ? undefined : sizeMm)}
      />
    );
  }

  return (
    <>
      <StockLengthsCard {...props} />
      <Card>
        <LengthField label="Saw kerf" hint="The width of the blade’s cut." {...bindField('kerfMm')} />
        <FieldGrid>
          {renderSizeField('widthMm', 'Timber width')}
          {renderSizeField('thicknessMm', 'Thickness')}
        </FieldGrid>
      </Card>
    </>
  );
}
