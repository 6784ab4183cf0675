import { use, type ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useStableCallback } from '@/components/use-stable-callback';

import { FormContext } from './form-context';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleField({ label, hint, value, onChange }: Props): ReactElement {
  const { isReadOnly } = use(FormContext);
  const handleChange = useStableCallback(onChange);
  if (isReadOnly) return <ListRow title={label} subtitle={hint} value={value ? 'Yes' : 'No'} />;
  return <SwitchRow label={label} hint={hint} isOn={value} onChange={handleChange} />;
}
