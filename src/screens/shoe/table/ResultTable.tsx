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
import type { ShoeEdit } from '../../../engine/shoeEdits';
import { SPACING } from '../../../styles/theme';
import { PasteResultsDialog } from './PasteResultsDialog';
import { ResultDialog } from './ResultDialog';
import { useResultEdits } from './useResultEdits';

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
  const { appendResults, spliceResults, undoEdit, canUndo } = useResultEdits(outcomes, onEdit);
  const freeCount = calculateMaxResultCount(deckCount) - outcomes.length;
  const isFull = freeCount === 0;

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
          <OutcomeKeys disabled={isFull} onPress={(outcome) => appendResults([outcome])} />
          <UndoKey disabled={!canUndo} onPress={undoEdit} />
        </KeyRow>
      </ScreenFooter>
      {editedIndex !== null && (
        <ResultDialog
          index={editedIndex}
          outcome={outcomes[editedIndex]}
          canInsert={!isFull}
          onEdit={spliceResults}
          onClose={() => setEditedIndex(null)}
        />
      )}
      <PasteResultsDialog
        isOpen={isPasting}
        maxCount={freeCount}
        onAdd={appendResults}
        onClose={() => setIsPasting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  promptRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  prompt: { flex: 1 },
});
