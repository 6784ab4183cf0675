import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Field } from '@/components/Field';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { setThemePreference, useThemePreference } from '@/features/preferences/theme-store';
import { useSetUnits, useUnits } from '@/features/preferences/use-units';
import { formatLength } from '@/lib/units/format-length';
import { FRACTION_DENOMINATORS, MM_PER_INCH } from '@/lib/units/unit-preferences';

/** An odd number of sixteenths, so that each precision shows it differently. */
const EXAMPLE_LENGTH_MM = (92 + 11 / 16) * MM_PER_INCH;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const PRECISION_OPTIONS = FRACTION_DENOMINATORS.map((value) => ({ value, label: `1/${value}` }));

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection(): ReactElement {
  const units = useUnits();
  const setUnits = useSetUnits();
  const themePreference = useThemePreference();
  return (
    <Section title="Units and look">
      <Card>
        <Field label="Units" hint={`Lengths read like ${formatLength(EXAMPLE_LENGTH_MM, units)}`}>
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={units.unitSystem}
            onChange={(unitSystem) => setUnits({ unitSystem })}
          />
        </Field>
        {units.unitSystem === 'imperial' && (
          <>
            <Field label="Round to the nearest">
              <SegmentedControl
                label="Fraction precision"
                options={PRECISION_OPTIONS}
                value={units.fractionDenominator}
                onChange={(fractionDenominator) => setUnits({ fractionDenominator })}
              />
            </Field>
            <SwitchRow
              label="Inches only"
              hint="36 1/2″ instead of 3′ 0 1/2″"
              isOn={units.isInchesOnly ?? false}
              onChange={(isInchesOnly) => setUnits({ isInchesOnly })}
            />
          </>
        )}
        <Divider />
        <Field label="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={setThemePreference}
          />
        </Field>
      </Card>
    </Section>
  );
}
