import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { invertAppend, invertSplice, type ShoeEdit, type SpliceEdit } from '../../../engine/shoeEdits';
import type { Outcome } from '../../../engine/types';

/**
 * Edits `outcomes` through `onEdit`, with undo. The history is a store and not state, so that `appendResults`
 * and `undoEdit` keep their identity and the keys need not render after each result.
 */
export function useResultEdits(outcomes: readonly Outcome[], onEdit: (edit: ShoeEdit) => void) {
  const [history] = useState(() => createStore<{ inverses: SpliceEdit[] }>(() => ({ inverses: [] })));
  const hasHistory = useStore(history, ({ inverses }) => inverses.length > 0);

  function applyEdit(edit: ShoeEdit, inverse: SpliceEdit) {
    history.setState(({ inverses }) => ({ inverses: [...inverses, inverse] }));
    onEdit(edit);
  }

  function appendResults(newOutcomes: Outcome[]) {
    applyEdit({ kind: 'append_results', outcomes: newOutcomes }, invertAppend(newOutcomes.length));
  }

  function spliceResults(edit: SpliceEdit) {
    applyEdit(edit, invertSplice(outcomes, edit));
  }

  /** Reverses the latest edit, or removes the last result when the shoe has none since it was opened. */
  function undoEdit() {
    const { inverses } = history.getState();
    history.setState({ inverses: inverses.slice(0, -1) });
    onEdit(inverses.at(-1) ?? { kind: 'undo' });
  }

  return { appendResults, spliceResults, undoEdit, canUndo: hasHistory || outcomes.length > 0 };
}
