import { memo, useState, type ReactElement } from 'react';

import { FieldGrid } from '@/components/FieldGrid';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { ChoiceField } from '@/features/calculator/fields/ChoiceField';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { useUnits } from '@/features/preferences/use-units';
import type { ConcreteSegment } from '@/lib/calculators/concrete';

import { SEGMENT_PRESETS, SIZE_PRESET_LABELS } from './concrete-presets';
import { getSegmentId, getSegmentName, KIND_LABELS } from './segment-text';

type Kind = ConcreteSegment['kind'];

const KIND_OPTIONS = (['slab', 'footing', 'pier'] as const).map((value) => ({
  value,
  label: KIND_LABELS[value],
}));

interface Props {
  segment: ConcreteSegment;
  index: number;
  onChange: (index: number, segment: ConcreteSegment) => void;
}

/** Memoized, so that a keystroke renders only the segment being edited. */
export const SegmentFields = memo(function SegmentFields({ segment, index, onChange }: Props): ReactElement {
  const { unitSystem } = useUnits();
  const presets = SEGMENT_PRESETS[unitSystem];
  // Restores the sizes after a switch to another shape and back.
  const [segmentsByKind, setSegmentsByKind] = useState<Partial<Record<Kind, ConcreteSegment>>>({});
  const name = getSegmentName(segment, index);
  const pathPrefix = `${getSegmentId(index)}.`;
  const changeSegment = (changed: ConcreteSegment): void => onChange(index, changed);
  const bindField = bindFields<ConcreteSegment>(segment, changeSegment, pathPrefix);

  function changeKind(kind: Kind): void {
    if (kind === segment.kind) return;
    setSegmentsByKind({ ...segmentsByKind, [segment.kind]: segment });
    changeSegment(segmentsByKind[kind] ?? presets[kind].example);
  }

  function createLabels(label: string): { label: string; accessibilityLabel: string } {
    return { label, accessibilityLabel: `${name} ${label.toLowerCase()}` };
  }

  function renderPlanFields(): ReactElement | ReactElement[] {
    if (segment.kind === 'pier') {
      return (
        <LengthField
          {...createLabels('Diameter')}
          {...bindFields(segment, changeSegment, pathPrefix)('diameterMm')}
        />
      );
    }
    const bindBoxField = bindFields(segment, changeSegment, pathPrefix);
    return [
      <LengthField key="length" isLong {...createLabels('Length')} {...bindBoxField('lengthMm')} />,
      <LengthField key="width" isLong {...createLabels('Width')} {...bindBoxField('widthMm')} />,
    ];
  }

  return (
    <>
      <ChoiceField label="Shape" options={KIND_OPTIONS} value={segment.kind} onChange={changeKind} />
      <FieldGrid>
        {renderPlanFields()}
        <LengthField isLong={segment.kind !== 'slab'} {...createLabels('Depth')} {...bindField('depthMm')} />
        <NumberField {...createLabels('Quantity')} {...bindField('quantity')} />
      </FieldGrid>
      <PresetChips<ConcreteSegment>
        label={SIZE_PRESET_LABELS[segment.kind]}
        presets={presets[segment.kind].sizes}
        values={segment}
        onChange={changeSegment}
      />
    </>
  );
});
