import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLength, type LengthFormat } from '@/lib/units/format-length';

import type { LabelledValue, ReportRow } from './report';

/** A key of the lengths, which is also the row's id; the label; and a line of explanation. */
type LengthRowText<Key> = readonly [key: Key, label: string, detail: string];

export function listLengthRows<Key extends string>(
  lengthsMm: Record<NoInfer<Key>, number>,
  format: LengthFormat,
  texts: readonly LengthRowText<Key>[],
): ReportRow[] {
  return texts.map(([id, label, detail]) => ({
    id,
    cells: [label, formatLength(lengthsMm[id], format)],
    detail,
  }));
}

/** Lists the inputs that `labels` names, for a cut sheet. */
export function listLengthInputs<Key extends string>(
  labels: Record<Key, string>,
  inputs: Record<NoInfer<Key>, number>,
  format: LengthFormat,
): LabelledValue[] {
  return (Object.keys(labels) as Key[]).map((key) => ({
    label: labels[key],
    value: formatEnteredLength(inputs[key], format),
  }));
}
