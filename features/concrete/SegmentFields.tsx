import { useState, type ReactElement } from 'react';

import { FieldGrid } from '@/components/FieldGrid';
import { SegmentedControl } from '@/components/SegmentedControl';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { useUnits } from '@/features/preferences/use-units';
import type { ConcreteSegment } from '@/lib/calculators/concrete';

import { SEGMENT_PRESETS, SIZE_PRESET_LABELS } from './concrete-presets';
import { getSegmentId, getSegmentName, isSectionSize, KIND_LABELS, type SizeKey } from './segment-text';

type Kind = ConcreteSegment['kind'];

/** Thinner than any topping, so `0.1` was meant in metres. */
const MIN_PLAUSIBLE_DEPTH_MM = 10;

const KIND_OPTIONS = (['slab', 'footing', 'pier'] as const).map((value) => ({
  value,
  label: KIND_LABELS[value],
}));

interface Labels {
  label: string;
  accessibilityLabel: string;
}

interface Props {
  segment: ConcreteSegment;
  index: number;
  isReadOnly: boolean;
  onChange: (index: number, segment: ConcreteSegment) => void;
}

export function SegmentFields({ segment, index, isReadOnly, onChange }: Props): ReactElement {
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

  function createLabels(label: string): Labels {
    return { label, accessibilityLabel: `${name} ${label.toLowerCase()}` };
  }

  function createSizeProps(label: string, key: SizeKey): Labels & { isInchesOnly: boolean } {
    return { ...createLabels(label), isInchesOnly: isSectionSize(segment, key) };
  }

  function renderPlanFields(): ReactElement | ReactElement[] {
    if (segment.kind === 'pier') {
      return (
        <LengthField
          isLong
          {...createSizeProps('Diameter', 'diameterMm')}
          {...bindFields(segment, changeSegment, pathPrefix)('diameterMm')}
        />
      );
    }
    const bindBoxField = bindFields(segment, changeSegment, pathPrefix);
    return [
      <LengthField
        key="length"
        isLong
        {...createSizeProps('Length', 'lengthMm')}
        {...bindBoxField('lengthMm')}
      />,
      <LengthField
        key="width"
        isLong
        {...createSizeProps('Width', 'widthMm')}
        {...bindBoxField('widthMm')}
      />,
    ];
  }

  return (
    <>
      {!isReadOnly && (
        <SegmentedControl
          label={`${name} shape`}
          options={KIND_OPTIONS}
          value={segment.kind}
          onChange={changeKind}
        />
      )}
      <FieldGrid>
        {renderPlanFields()}
        <LengthField
          minPlausibleMm={MIN_PLAUSIBLE_DEPTH_MM}
          {...createSizeProps('Depth', 'depthMm')}
          {...bindField('depthMm')}
        />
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
}
