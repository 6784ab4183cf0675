import { useState } from 'react';

import { getActiveTarget, useKeypad } from '@/components/keypad/keypad-store';

interface CalculatorFocus {
  tabId: string;
  selectedId: string | undefined;
  /** The active field, or else the selected row or shape. */
  highlightId: string | undefined;
  drawingIndex: number;
  isKeypadOpen: boolean;
  setTabId: (tabId: string) => void;
  setSelectedId: (id: string | undefined) => void;
  setDrawingIndex: (index: number) => void;
}

/** Tracks the tab, the selection and the drawing, which turns to whatever the user is working on. */
export function useCalculatorFocus(
  firstTabId: string,
  findDrawingIndex: (focusId: string) => number | undefined,
): CalculatorFocus {
  const [tabId, setTabId] = useState(firstTabId);
  const [selectedId, setSelectedId] = useState<string>();
  const [drawingIndex, setDrawingIndex] = useState(0);
  const activeFieldId = useKeypad((state) => (getActiveTarget(state) ? state.activeFieldId : undefined));

  const highlightId = activeFieldId ?? selectedId;
  const focusId = highlightId ?? tabId;
  const focusedIndex = findDrawingIndex(focusId);
  // The user may page away from the focused drawing, so it is applied only when it changes.
  const [applied, setApplied] = useState({ focusId, focusedIndex });
  if (applied.focusId !== focusId || applied.focusedIndex !== focusedIndex) {
    setApplied({ focusId, focusedIndex });
    if (focusedIndex !== undefined) setDrawingIndex(focusedIndex);
  }

  return {
    tabId,
    selectedId,
    highlightId,
    drawingIndex,
    isKeypadOpen: activeFieldId !== undefined,
    setTabId,
    setSelectedId,
    setDrawingIndex,
  };
}
