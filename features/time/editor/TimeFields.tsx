import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { FieldGrid } from '@/components/FieldGrid';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { parseBreak } from '@/lib/time/duration';

import { DateTimeField } from './DateTimeField';
import type { EntryFieldProps } from './entry-field-props';

const MODES = [
  { value: 'range', label: 'Start and end' },
  { value: 'duration', label: 'Duration' },
] as const;
const BREAK_PRESETS = [0, 15, 30, 60];
const DEFAULT_START_TIME = '07:00';
const DEFAULT_END_TIME = '15:30';

export function TimeFields({ draft, errors, onChange }: EntryFieldProps): ReactElement {
  return (
    <Card>
      {draft.mode !== 'running' && (
        <SegmentedControl
          label="Enter hours as"
          options={MODES}
          value={draft.mode}
          onChange={(mode) => onChange({ mode })}
        />
      )}
      {draft.mode === 'duration' ? (
        <TextField
          label="Duration"
          placeholder="7:30 or 7.5"
          hint="Include the break. It’s taken off below."
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.durationText}
          onChangeText={(durationText) => onChange({ durationText })}
          error={errors.durationText}
        />
      ) : (
        <RangeFields draft={draft} errors={errors} onChange={onChange} />
      )}
      <View style={styles.breakFields}>
        <TextField
          label="Break in minutes"
          placeholder="0"
          inputMode="numeric"
          value={draft.breakText}
          onChangeText={(breakText) => onChange({ breakText })}
          error={errors.breakText}
        />
        <ChipRow>
          {BREAK_PRESETS.map((minutes) => (
            <Chip
              key={minutes}
              label={minutes === 0 ? 'None' : `${minutes} m`}
              isSelected={minutes === parseBreak(draft.breakText)}
              onPress={() => onChange({ breakText: minutes === 0 ? '' : String(minutes) })}
            />
          ))}
        </ChipRow>
      </View>
    </Card>
  );
}

function RangeFields({ draft, errors, onChange }: EntryFieldProps): ReactElement {
  const hasEnd = draft.mode === 'range';
  const error = [errors.startTime, errors.endTime].filter(Boolean).join(' ');
  return (
    <>
      <FieldGrid>
        <DateTimeField
          mode="time"
          label="Start"
          value={draft.startTime}
          defaultValue={DEFAULT_START_TIME}
          isInvalid={!!errors.startTime}
          onChange={(startTime) => onChange({ startTime })}
        />
        {hasEnd && (
          <DateTimeField
            mode="time"
            label="End"
            value={draft.endTime}
            defaultValue={DEFAULT_END_TIME}
            isInvalid={!!errors.endTime}
            onChange={(endTime) => onChange({ endTime })}
          />
        )}
      </FieldGrid>
      {error !== '' && <Notice tone="error" message={error} />}
      {hasEnd && (
        <SwitchRow
          label="Ends next day"
          isOn={draft.endsNextDay}
          onChange={(endsNextDay) => onChange({ endsNextDay })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  breakFields: { gap: SPACING.xs },
});
