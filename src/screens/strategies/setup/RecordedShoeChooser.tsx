import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/forms/ChipGroup';
import { buildOptions } from '../../../components/forms/Option';
import { PickerDialog } from '../../../components/forms/PickerDialog';
import { LIMITS } from '../../../config/limits';
import { useDateFormatter } from '../../../context/useDateFormatter';
import type { Shoe } from '../../../storage/records/shoeRecord';

/** Returns the ids of the newest `shoes` that have `deckCount` decks, as many as a backtest can hold. */
export function listShoeIds(shoes: Shoe[], deckCount: number | undefined): string[] {
  return shoes
    .filter((shoe) => shoe.deckCount === deckCount)
    .slice(0, LIMITS.backtestShoeCount)
    .map(({ id }) => id);
}

interface RecordedShoeChooserProps {
  endedShoes: Shoe[];
  recordedShoes: Shoe[];
  onChoose: (shoeIds: string[]) => void;
}

/** Chooses the shoes of a backtest. They share one deck count, because the expected result depends on it. */
export function RecordedShoeChooser({ endedShoes, recordedShoes, onChoose }: RecordedShoeChooserProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const deckCounts = [...new Set(endedShoes.map((shoe) => shoe.deckCount))].sort();
  const deckCount = (recordedShoes.at(0) ?? endedShoes.at(0))?.deckCount;
  const candidates = endedShoes.filter((shoe) => shoe.deckCount === deckCount);

  return (
    <>
      <AppText variant="small" color="secondaryText">
        {t(endedShoes.length === 0 ? 'simulation.noEndedShoes' : 'simulation.backtestHint')}
      </AppText>
      {deckCounts.length > 1 && (
        <ChipGroup
          label={t('game.decks')}
          options={buildOptions(deckCounts, (count) => t('game.deckCount', { count }))}
          value={deckCount}
          onChange={(chosenCount) => onChoose(listShoeIds(endedShoes, chosenCount))}
        />
      )}
      {candidates.length > 0 && (
        <Button
          variant="tinted"
          icon="albums"
          label={t('simulation.chosenShoes', { chosenCount: recordedShoes.length, count: candidates.length })}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <PickerDialog
          title={t('simulation.chooseShoes')}
          items={candidates}
          describeItem={(shoe) => `${t(`shoe.modes.${shoe.mode}.name`)} · ${formatDateTime(shoe.createdAt)}`}
          initialIds={recordedShoes.map(({ id }) => id)}
          minCount={1}
          maxCount={LIMITS.backtestShoeCount}
          onChoose={onChoose}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
