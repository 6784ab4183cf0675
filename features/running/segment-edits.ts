import type { RunningInputs, RunningSegment } from '@/lib/calculators/running';

// Each edit finds its segment by id, because a recording or an Undo can land after the list has changed.

export type InputsEdit = (inputs: RunningInputs) => RunningInputs;

/** Changes the segment `id`. If there is none, appends one whose length is still empty. */
export function upsertSegment(id: string, changes: Partial<RunningSegment>): InputsEdit {
  return ({ segments }) => ({
    segments: segments.some((segment) => segment.id === id)
      ? segments.map((segment) => (segment.id === id ? { ...segment, ...changes } : segment))
      : [...segments, { id, lengthMm: NaN, ...changes }],
  });
}

export function removeSegment(id: string): InputsEdit {
  return ({ segments }) => ({ segments: segments.filter((segment) => segment.id !== id) });
}

/** Puts `segment` at `index`, moving it there if it is already in the list. */
export function insertSegment(segment: RunningSegment, index: number): InputsEdit {
  return (inputs) => {
    const { segments } = removeSegment(segment.id)(inputs);
    return { segments: [...segments.slice(0, index), segment, ...segments.slice(index)] };
  };
}
