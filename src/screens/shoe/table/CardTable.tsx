import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { useStableList } from '../../../components/common/useStableList';
import { ScreenFooter } from '../../../components/layout/Screen';
import { Surface } from '../../../components/layout/Surface';
import { Scoreboard } from '../../../components/roads/Scoreboard';
import {
  describeNextSlot,
  describeProgress,
  describeReason,
  describeResult,
} from '../../../components/table/describeHand';
import { HandView } from '../../../components/table/HandView';
import { Key, KeyRow, UndoKey } from '../../../components/table/Key';
import { RankKeypad } from '../../../components/table/RankKeypad';
import { TablePrompt } from '../../../components/table/TablePrompt';
import {
  type CardShoe,
  countRemainingCards,
  listAvailableRanks,
  type TableState,
} from '../../../engine/shoe';
import { type ShoeEdit } from '../../../engine/shoeEdits';
import type { Rank } from '../../../engine/types';

interface CardTableProps {
  shoe: CardShoe;
  table: TableState;
  onEdit: (edit: ShoeEdit) => void;
}

/** The table of the manual and random modes. */
export function CardTable({
  shoe,
  table: { hand, earlierCards, outcomes, isMidHand },
  onEdit,
}: CardTableProps) {
  const { t } = useTranslation();
  const availableRanks = useStableList(listAvailableRanks(shoe));
  const isExhausted = availableRanks.length === 0;
  const undoKey = <UndoKey disabled={shoe.cards.length === 0} onPress={() => onEdit({ kind: 'undo' })} />;

  function handlePressRank(rank: Rank) {
    onEdit({ kind: 'add_card', rank });
  }

  function getPromptTitle(): string {
    if (isExhausted) return t('shoe.prompts.exhausted', { result: describeResult(t, hand) });
    if (shoe.mode === 'random') return describeProgress(t, hand);
    const slot = describeNextSlot(t, hand);
    if (isMidHand || outcomes.length === 0) return t('shoe.prompts.enter', { slot });
    return t('shoe.prompts.enterNextHand', { result: describeResult(t, hand), slot });
  }

  return (
    <>
      <Surface shape="topPanel">
        <HandView hand={hand} earlierCards={earlierCards} />
        <TablePrompt title={getPromptTitle()} detail={describeReason(t, hand)} />
      </Surface>
      <Scoreboard outcomes={outcomes} note={t('shoe.cardsLeft', { count: countRemainingCards(shoe) })} />
      <ScreenFooter>
        {shoe.mode === 'manual' ? (
          <RankKeypad availableRanks={availableRanks} onPressRank={handlePressRank} lastKey={undoKey} />
        ) : (
          <>
            <AppText variant="caption" color="secondaryText" align="center" isFixed selectable>
              {t('shoe.seedValue', { seed: shoe.seed })}
            </AppText>
            <KeyRow>
              <Key
                label={t('shoe.deal')}
                fill="primary"
                flex={4}
                disabled={isExhausted}
                onPress={() => onEdit({ kind: 'deal_hand' })}
              >
                <AppText variant="bodyBold" color="onFill" isFixed>
                  {t('shoe.deal')}
                </AppText>
              </Key>
              {undoKey}
            </KeyRow>
          </>
        )}
      </ScreenFooter>
    </>
  );
}
