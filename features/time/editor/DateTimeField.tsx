import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { useTheme } from '@/components/theme';
import { useServices } from '@/features/services/services-context';
import { useTimeFormatter } from '@/features/time/use-time-formatter';
import { createClockInstant, createInstant, getCalendarDate, getClockTime } from '@/lib/time/calendar-date';

interface Props {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-MM-dd` or `HH:mm`. */
  value: string | null;
  /** Where the picker opens while `value` is null. */
  defaultValue: string;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}

/** A field that opens the phone's own date or time picker. */
export function DateTimeField({
  mode,
  label,
  value,
  defaultValue,
  isInvalid,
  onChange,
}: Props): ReactElement {
  const { dateTimePicker } = useServices();
  const { scheme, accent } = useTheme();
  const formatter = useTimeFormatter();
  // The inline picker's selection, until the user confirms it. Null while the sheet is closed.
  const [selection, setSelection] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const text = value ?? defaultValue;
  const instant = isDate ? createInstant(text, '12:00') : createClockInstant(text, new Date());
  const pickerProps = { mode, label, colorScheme: scheme, accentColor: accent };

  function confirmSelection(date: Date): void {
    setSelection(null);
    onChange(isDate ? getCalendarDate(date) : getClockTime(date));
  }

  function openPicker(): void {
    if (dateTimePicker.presentation === 'inline') setSelection(instant);
    else dateTimePicker.open({ ...pickerProps, value: instant, onChange: confirmSelection });
  }

  return (
    <>
      <SelectField
        label={label}
        value={value && (isDate ? formatter.formatDate(value) : formatter.formatClock(instant))}
        placeholder="Choose"
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {selection && dateTimePicker.presentation === 'inline' && (
        <Sheet
          title={label}
          onClose={() => setSelection(null)}
          footer={<Button label="Done" onPress={() => confirmSelection(selection)} />}
        >
          <dateTimePicker.View {...pickerProps} value={selection} onChange={setSelection} />
        </Sheet>
      )}
    </>
  );
}
