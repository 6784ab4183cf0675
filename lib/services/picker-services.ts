import type { Day } from 'date-fns';

/** The phone's regional settings. */
export interface DateTimeSettings {
  /** A BCP 47 language tag. */
  locale: string;
  is24HourClock: boolean;
  /** 0 is Sunday. */
  weekStartsOn: Day;
}

export interface PickerProps {
  mode: 'date' | 'time';
  /** Spoken by screen readers. */
  label: string;
  value: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: Date): void;
}

export type DateTimePicker =
  /** The system shows its own dialog, and calls `onChange` once if the user confirms. */
  | { presentation: 'dialog'; open(props: PickerProps): void }
  /** The app renders `View` in a sheet. It calls `onChange` on every change. */
  | { presentation: 'inline'; View: (props: PickerProps) => React.ReactElement };

export interface PickerServices {
  dateTimePicker: DateTimePicker;
  getDateTimeSettings(): DateTimeSettings;
}
