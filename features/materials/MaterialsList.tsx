import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionedList, type ListSection } from '@/components/SectionedList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useUnits } from '@/features/preferences/use-units';
import { SummaryHeader } from '@/features/sharing/SummaryHeader';
import { SwitchListRow } from '@/features/sharing/SwitchListRow';
import { summarizeCalculation } from '@/lib/calculators/registry';
import type { JobMaterials } from '@/lib/materials/material-source';
import { describeUnreadableRow } from '@/lib/materials/saved-row';
import type { ReportNotice } from '@/lib/reports/report';

import { buildMaterialsReport } from './materials-report';
import type { OrderGroup } from './order-list';

const TABS = [
  { value: 'order', label: 'To order' },
  { value: 'sources', label: 'Calculations' },
] as const;

interface Props {
  jobName: string;
  materials: JobMaterials;
  onChangeIncluded: (calculationId: string, isIncluded: boolean) => void;
}

function createOrderSection({ title, note, lines }: OrderGroup): ListSection {
  const rows = lines.map(({ name, quantity, detail }) => (
    <ListRow key={name} title={name} subtitle={detail} value={quantity} />
  ));
  const noteRow = (
    <Text key="note" variant="caption" tone="secondary" style={styles.note}>
      {note}
    </Text>
  );
  return { key: title, title, rows: note === undefined ? rows : [...rows, noteRow] };
}

export function MaterialsList({ jobName, materials, onChangeIncluded }: Props): ReactElement {
  const units = useUnits();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('order');
  const { groups, notices, ...summary } = useMemo(
    () => buildMaterialsReport(materials, units),
    [materials, units],
  );
  const unreadableNotices = materials.unreadableRows.map((row): ReportNotice => ({
    tone: 'warning',
    message: describeUnreadableRow(row),
  }));

  function createSourcesSection(): ListSection {
    const rows = materials.sources.map(({ row, isIncluded, timberOrder }) => (
      <SwitchListRow
        key={row.id}
        label={row.title}
        hint={timberOrder ? `Framing counted in “${timberOrder.title}”` : summarizeCalculation(row, units)}
        isOn={isIncluded}
        onChange={(isOn) => onChangeIncluded(row.id, isOn)}
      />
    ));
    return { key: 'sources', title: 'Counted in the list', rows };
  }

  // The notices change with the switches, so they are hidden there to keep a row from moving under the thumb.
  const visibleNotices = tab === 'order' ? [...unreadableNotices, ...notices] : [];
  return (
    <SectionedList
      header={
        <View style={styles.header}>
          <SummaryHeader {...summary} caption={jobName} notices={[]} />
          {materials.sources.length > 0 && (
            <SegmentedControl label="View" options={TABS} value={tab} onChange={setTab} />
          )}
          {visibleNotices.map((notice, index) => (
            <Notice key={index} {...notice} />
          ))}
        </View>
      }
      sections={tab === 'order' ? groups.map(createOrderSection) : [createSourcesSection()]}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md }, note: { paddingVertical: SPACING.md } });
