import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { ScreenFooter } from '../../../components/layout/Screen';
import { Surface } from '../../../components/layout/Surface';
import { Scoreboard } from '../../../components/roads/Scoreboard';
import { BeadStrip } from '../../../components/table/BeadStrip';
import { KeyRow, UndoKey } from '../../../components/table/Key';
import { OutcomeKeys } from '../../../components/table/OutcomeKeys';
import { TablePrompt } from '../../../components/table/TablePrompt';
import { calculateMaxResultCount, type ResultShoe } from '../../../engine/shoe';
import { invertResultEdit, type ResultEdit, type ShoeEdit } from '../../../engine/shoeEdits';
import { SPACING } from '../../../styles/theme';
import { PasteResultsDialog } from './PasteResultsDialog';
import { ResultDialog } from './ResultDialog';

/** The table of the results-only mode. */
export function ResultTable({
  shoe: { deckCount, outcomes },
  onEdit,
}: {
  shoe: ResultShoe;
  onEdit: (edit: ShoeEdit) => void;
}) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const [undoStack, setUndoStack] = useState<ResultEdit[]>([]);
  const freeCount = calculateMaxResultCount(deckCount) - outcomes.length;
  const isFull = freeCount === 0;

  function editResults(edit: ResultEdit) {
    setUndoStack((stack) => [...stack, invertResultEdit(outcomes, edit)]);
    onEdit(edit);
  }

  /** Reverses the latest edit, or removes the last result when the shoe has none since it was opened. */
  function handleUndo() {
    setUndoStack(undoStack.slice(0, -1));
    onEdit(undoStack.at(-1) ?? { kind: 'undo' });
  }

  return (
    <>
      <Surface shape="topPanel">
        <BeadStrip outcomes={outcomes} showsNextSlot={!isFull} onPressBead={setEditedIndex} />
        <View style={styles.promptRow}>
          <View style={styles.prompt}>
            <TablePrompt
              title={
                isFull ? t('shoe.results.full') : t('shoe.results.enter', { number: outcomes.length + 1 })
              }
              detail={t('shoe.results.hint')}
            />
          </View>
          {!isFull && (
            <Button
              isSmall
              variant="accent"
              icon="clipboard-outline"
              label={t('shoe.results.paste')}
              onPress={() => setIsPasting(true)}
            />
          )}
        </View>
      </Surface>
      <Scoreboard outcomes={outcomes} note={t('shoe.results.count', { count: outcomes.length })} />
      <ScreenFooter>
        <KeyRow isTall>
          <OutcomeKeys
            disabled={isFull}
            onPress={(outcome) => editResults({ kind: 'append_results', outcomes: [outcome] })}
          />
          <UndoKey disabled={outcomes.length === 0 && undoStack.length === 0} onPress={handleUndo} />
        </KeyRow>
      </ScreenFooter>
      {editedIndex !== null && (
        <ResultDialog
          index={editedIndex}
          outcome={outcomes[editedIndex]}
          canInsert={!isFull}
          onEdit={editResults}
          onClose={() => setEditedIndex(null)}
        />
      )}
      <PasteResultsDialog
        isOpen={isPasting}
        maxCount={freeCount}
        onAdd={(pasted) => editResults({ kind: 'append_results', outcomes: pasted })}
        onClose={() => setIsPasting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  promptRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  prompt: { flex: 1 },
});
