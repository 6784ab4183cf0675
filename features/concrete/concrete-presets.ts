import type { ConcreteSegment } from '@/lib/calculators/concrete';
import { MM_PER_FOOT, MM_PER_INCH, type UnitSystem } from '@/lib/units/unit-preferences';

interface KindPresets {
  example: ConcreteSegment;
  sizes: { label: string; changes: Partial<ConcreteSegment> }[];
}

export const SIZE_PRESET_LABELS: Record<ConcreteSegment['kind'], string> = {
  slab: 'Common depths',
  footing: 'Common width × depth',
  pier: 'Common diameters',
};

export const WASTE_PRESETS = [0, 5, 10, 15].map((wastePercent) => ({
  label: wastePercent === 0 ? 'None' : `${wastePercent}%`,
  changes: { wastePercent },
}));

export const SEGMENT_PRESETS: Record<UnitSystem, Record<ConcreteSegment['kind'], KindPresets>> = {
  metric: {
    slab: {
      example: { kind: 'slab', lengthMm: 3600, widthMm: 2400, depthMm: 100, quantity: 1 },
      sizes: [75, 100, 125, 150].map((depthMm) => ({ label: `${depthMm}`, changes: { depthMm } })),
    },
    footing: {
      example: { kind: 'footing', lengthMm: 3000, widthMm: 300, depthMm: 450, quantity: 1 },
      sizes: [
        { label: '300 × 300', changes: { widthMm: 300, depthMm: 300 } },
        { label: '300 × 450', changes: { widthMm: 300, depthMm: 450 } },
        { label: '450 × 600', changes: { widthMm: 450, depthMm: 600 } },
      ],
    },
    pier: {
      example: { kind: 'pier', diameterMm: 300, depthMm: 600, quantity: 1 },
      sizes: [250, 300, 450, 600].map((diameterMm) => ({ label: `${diameterMm}`, changes: { diameterMm } })),
    },
  },
  imperial: {
    slab: {
      example: {
        kind: 'slab',
        lengthMm: 12 * MM_PER_FOOT,
        widthMm: 10 * MM_PER_FOOT,
        depthMm: 4 * MM_PER_INCH,
        quantity: 1,
      },
      sizes: [4, 5, 6, 8].map((inches) => ({
        label: `${inches}″`,
        changes: { depthMm: inches * MM_PER_INCH },
      })),
    },
    footing: {
      example: {
        kind: 'footing',
        lengthMm: 10 * MM_PER_FOOT,
        widthMm: 16 * MM_PER_INCH,
        depthMm: 8 * MM_PER_INCH,
        quantity: 1,
      },
      sizes: [6, 8, 12].map((depthInches) => ({
        label: `${2 * depthInches}″ × ${depthInches}″`,
        changes: { widthMm: 2 * depthInches * MM_PER_INCH, depthMm: depthInches * MM_PER_INCH },
      })),
    },
    pier: {
      example: { kind: 'pier', diameterMm: 12 * MM_PER_INCH, depthMm: 3 * MM_PER_FOOT, quantity: 1 },
      sizes: [8, 10, 12, 18].map((inches) => ({
        label: `${inches}″`,
        changes: { diameterMm: inches * MM_PER_INCH },
      })),
    },
  },
};
