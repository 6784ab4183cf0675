import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ToolIcon } from '@/components/ToolIcon';
import { SPACING } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import { openCalculation } from '@/features/jobs/job-routes';
import { useUnits } from '@/features/preferences/use-units';
import { isCalculationKind, summarizeCalculation } from '@/lib/calculators/registry';
import type { Calculation } from '@/lib/database/rows';

interface Props {
  calculation: Calculation;
  onOpenMenu: () => void;
}

/** A kind that this app version lacks has no screen, so its row only explains that. */
export function CalculationRow({ calculation, onOpenMenu }: Props): ReactElement {
  const units = useUnits();
  const summary = useMemo(() => summarizeCalculation(calculation, units), [calculation, units]);
  const { id, kind, title } = calculation;
  const tool = isCalculationKind(kind) ? TOOLS[kind] : null;
  return (
    <ListRow
      title={title}
      subtitle={summary}
      icon={tool ? undefined : 'help-circle-outline'}
      leading={tool && <ToolIcon tool={tool} />}
      onPress={tool ? () => openCalculation(tool, id) : undefined}
      action={
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${title}`}
          variant="plain"
          tone="muted"
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      }
    />
  );
}

// The button's touch target extends into the card's padding, which leaves the summary more width.
const styles = StyleSheet.create({ menuButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md } });
