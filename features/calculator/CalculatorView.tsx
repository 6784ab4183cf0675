import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLabelScale } from '@/components/diagram/use-label-scale';
import { Keypad } from '@/components/keypad/Keypad';
import { useKeypad } from '@/components/keypad/keypad-store';
import { Notice } from '@/components/Notice';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAndroidBack } from '@/components/use-android-back';
import { SPACING } from '@/constants/theme';
import { useGate } from '@/features/entitlement/use-gate';
import { ShareCalculationButton } from '@/features/sharing/ShareCalculationButton';
import type { CalculationError } from '@/lib/calculators/calculator-model';
import type { ReportTable } from '@/lib/reports/report';

import type { Outcome } from './build-outcome';
import type { CalculatorPartProps, CalculatorProps } from './calculator-props';
import { CalculatorList } from './CalculatorList';
import { DrawingPanel } from './DrawingPanel';
import { FormContext } from './fields/form-context';
import { getDrawingHeight, getPinnedDrawingHeight } from './get-drawing-height';
import { ResultBar } from './results/ResultBar';
import { ResultCard } from './results/ResultCard';
import { TableHeader } from './results/TableHeader';
import { UnitSwitch } from './UnitSwitch';
import { useCalculatorFocus } from './use-calculator-focus';

interface Props<Inputs, Value, Failure extends CalculationError> extends CalculatorProps<
  Inputs,
  Value,
  Failure
> {
  title: string;
  inputs: Inputs;
  outcome: Outcome<Inputs, Value>;
  /** Absent for a saved calculation. */
  editing?: Pick<CalculatorPartProps<Inputs, Value>, 'setInputs' | 'replaceSolution'>;
  primaryAction: ReactNode;
  secondaryAction?: ReactNode;
}

/** One element for all renders, so that a keystroke does not render the header. */
const UNIT_SWITCH = <UnitSwitch />;
const READ_ONLY_EDITING = { setInputs: (): void => {}, replaceSolution: (): void => {} };

/** Lays a calculator out. While the keypad is open, the drawing and the headline are pinned above the form. */
export function CalculatorView<Inputs, Value, Failure extends CalculationError>(
  props: Props<Inputs, Value, Failure>,
): ReactElement {
  const { definition, forms, Status, title, inputs, outcome, editing } = props;
  const { isAllowed } = useGate();
  const drawingHeight = getDrawingHeight(useWindowDimensions().height, useLabelScale());
  const [bodyHeight, setBodyHeight] = useState(0);
  const solved = outcome.status === 'solved' ? outcome : undefined;
  const focus = useCalculatorFocus(
    forms[0].title,
    (focusId) => solved && definition.findDrawingIndex?.(focusId, solved.solution),
  );
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  useAndroidBack(focus.isKeypadOpen, closeKeypad);

  const isReadOnly = editing === undefined;
  const error = outcome.status === 'invalid' ? outcome : undefined;
  const formState = useMemo(() => ({ isReadOnly, error }), [isReadOnly, error]);
  // What was saved stays readable on every tier.
  const isTableLocked = ({ gatedAction }: ReportTable): boolean =>
    !isReadOnly && gatedAction !== undefined && !isAllowed(gatedAction);
  const tables = solved?.report.tables ?? [];
  const table = tables.find(({ id }) => id === focus.tabId);
  const visibleTable = table && !isTableLocked(table) ? table : undefined;
  const rows = useMemo(() => visibleTable?.listRows() ?? [], [visibleTable]);
  const form = forms.find((candidate) => candidate.title === focus.tabId) ?? forms[0];
  const tabs = [
    ...forms.map((candidate) => ({ value: candidate.title, label: candidate.title })),
    ...tables.map((item) => ({ value: item.id, label: item.title, isLocked: isTableLocked(item) })),
  ];
  // Resets a stale `tabId`, so that its table does not replace the form when it reappears in mid-edit.
  if (!table && focus.tabId !== form.title) focus.setTabId(form.title);
  const tableAction = props.tableActions?.find(({ tableId }) => tableId === visibleTable?.id);

  function selectShape(id: string | undefined): void {
    focus.setSelectedId(id);
    const owner = [...(table ? [table] : []), ...tables].find(
      (candidate) => !isTableLocked(candidate) && candidate.listRows().some((row) => row.id === id),
    );
    if (owner && !focus.isKeypadOpen) focus.setTabId(owner.id);
  }

  function selectTab(tabId: string): void {
    focus.setSelectedId(undefined);
    focus.setTabId(tabId);
  }

  const partProps: CalculatorPartProps<Inputs, Value> = {
    ...(editing ?? READ_ONLY_EDITING),
    inputs,
    value: solved?.solution.value,
    isReadOnly,
    selectedId: focus.selectedId,
    select: focus.setSelectedId,
  };
  const drawingPanel = (
    <DrawingPanel
      drawings={solved?.drawings ?? []}
      isLocked={outcome.status === 'locked'}
      index={focus.drawingIndex}
      height={focus.isKeypadOpen ? getPinnedDrawingHeight(drawingHeight, bodyHeight) : drawingHeight}
      highlightId={focus.highlightId}
      pageName={focus.isKeypadOpen ? undefined : definition.drawingPageName}
      onChangeIndex={focus.setDrawingIndex}
      onSelect={selectShape}
    />
  );

  return (
    <Screen
      title={title}
      headerAction={UNIT_SWITCH}
      hasBottomInset={!focus.isKeypadOpen}
      footer={
        !focus.isKeypadOpen && (
          <>
            {props.secondaryAction}
            <ShareCalculationButton definition={definition} title={title} solution={solved?.solution} />
            {props.primaryAction}
          </>
        )
      }
    >
      <FormContext value={formState}>
        <View style={SCREEN_STYLES.fill} onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}>
          {focus.isKeypadOpen && (
            <View style={[SCREEN_STYLES.content, styles.pinned]}>
              {drawingPanel}
              <ResultBar outcome={outcome} />
            </View>
          )}
          <CalculatorList
            rows={rows}
            columns={table?.columns}
            selectedId={focus.selectedId}
            onSelect={focus.setSelectedId}
          >
            {isReadOnly && <Notice tone="muted" message="Saved to a job. Duplicate it to make changes." />}
            {!focus.isKeypadOpen && drawingPanel}
            {!focus.isKeypadOpen && <ResultCard outcome={outcome} />}
            {Status && <Status {...partProps} />}
            {!focus.isKeypadOpen && tabs.length > 1 && (
              <SegmentedControl
                label="View"
                options={tabs}
                value={table?.id ?? form.title}
                onChange={selectTab}
              />
            )}
            {tableAction && <tableAction.Action {...partProps} />}
            {table ? (
              <TableHeader table={table} calculationTitle={title} isLocked={isTableLocked(table)} />
            ) : (
              <form.Form {...partProps} />
            )}
          </CalculatorList>
        </View>
        <Keypad />
      </FormContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
});
