import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/forms/ChipGroup';
import { DeckCountTiles } from '../../../components/forms/DeckCountTiles';
import { FormTextField } from '../../../components/forms/FormTextField';
import { buildOptions } from '../../../components/forms/Option';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import type { Shoe } from '../../../storage/records/shoeRecord';
import { formatNumber } from '../../../utils/formatNumbers';
import { listShoeIds, RecordedShoeChooser } from './RecordedShoeChooser';
import type { SetupForm } from './setupDraft';

const SOURCES = ['random', 'recorded'] as const;
const SHOE_COUNT_PRESETS = [10, 100, 1000, 10_000].map(formatNumber);

interface ShoeSourceCardProps {
  form: SetupForm;
  endedShoes: Shoe[];
  /** Null for random shoes. */
  recordedShoes: Shoe[] | null;
  onChoose: (shoeIds: string[] | null) => void;
}

function RandomShoeFields({ form }: { form: SetupForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const shoeCount = useWatch({ control, name: 'shoeCount' });
  const { value: deckCount, onChange: setDeckCount } = useController({ control, name: 'deckCount' }).field;
  return (
    <>
      <FormTextField
        form={form}
        name="shoeCount"
        nextName="commissionPct"
        dependentNames={['shoesPerSession']}
        label={t('simulation.shoeCount')}
        inputMode="numeric"
      />
      <ChipGroup
        label={t('simulation.shoeCountPresets')}
        options={buildOptions(SHOE_COUNT_PRESETS, String)}
        value={shoeCount}
        onChange={(preset) => form.setValue('shoeCount', preset, { shouldValidate: true, shouldDirty: true })}
      />
      <DeckCountTiles value={deckCount} onChange={setDeckCount} />
    </>
  );
}

export function ShoeSourceCard({ form, endedShoes, recordedShoes, onChoose }: ShoeSourceCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SegmentedControl
        label={t('simulation.source')}
        options={buildOptions(SOURCES, (source) => t(`simulation.sources.${source}`))}
        value={recordedShoes ? 'recorded' : 'random'}
        onChange={(source) =>
          onChoose(source === 'random' ? null : listShoeIds(endedShoes, endedShoes.at(0)?.deckCount))
        }
      />
      {recordedShoes ? (
        <RecordedShoeChooser endedShoes={endedShoes} recordedShoes={recordedShoes} onChoose={onChoose} />
      ) : (
        <RandomShoeFields form={form} />
      )}
    </Card>
  );
}
