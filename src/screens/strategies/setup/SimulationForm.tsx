import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import { FormScroll } from '../../../components/layout/FormScreen';
import { LIMITS } from '../../../config/limits';
import type { SimulationOptions } from '../../../storage/records/preferenceRecords';
import type { Shoe } from '../../../storage/records/shoeRecord';
import type { Strategy } from '../../../stores/strategies/strategy';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGate } from '../../hooks/useGate';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { RunFooter } from './RunFooter';
import { createSetupDraft, createSetupSchema } from './setupDraft';
import { ShoeSourceCard } from './ShoeSourceCard';
import { StrategyChooser } from './StrategyChooser';
import { TableSettingsCard } from './TableSettingsCard';
import { useStartRun } from './useStartRun';

const FIELD_ORDER = ['shoeCount', 'commissionPct', 'tableMaximum', 'shoesPerSession', 'seed'] as const;

interface SimulationFormProps {
  library: Strategy[];
  /** Newest first. */
  endedShoes: Shoe[];
  isComparison: boolean;
  initialStrategyIds: string[];
  /** Null for random shoes. */
  initialShoeIds: string[] | null;
  initialOptions: SimulationOptions;
  /** When the run that this one repeats was started. */
  repeatedRunTime?: number;
}

export function SimulationForm({
  library,
  endedShoes,
  isComparison,
  initialStrategyIds,
  initialShoeIds,
  initialOptions,
  repeatedRunTime = Infinity,
}: SimulationFormProps) {
  const { t } = useTranslation();
  const runGated = useGate();
  const [strategyIds, setStrategyIds] = useState(initialStrategyIds);
  const [shoeIds, setShoeIds] = useState(initialShoeIds);

  const strategies = strategyIds.flatMap((id) => library.filter((strategy) => strategy.id === id));
  const chosenShoeIds = new Set(shoeIds);
  const recordedShoes = shoeIds && endedShoes.filter(({ id }) => chosenShoeIds.has(id)).reverse();
  const { form, createSubmitHandler } = useValidatedForm(
    createSetupSchema(recordedShoes),
    createSetupDraft(initialOptions),
    FIELD_ORDER,
  );
  const { discardDialog, markSaved } = useDiscardGuard(form);
  const { startRun, runState } = useStartRun(initialOptions.seed, markSaved);

  const handleRun = useAction(createSubmitHandler((options) => startRun(strategies, options, recordedShoes)));

  function findBlockingReason(): string | null {
    if (runState === 'other_run_active') return t('simulation.otherRunActive');
    if (isComparison && strategies.length < LIMITS.minComparisonSize) return t('simulation.needsStrategies');
    if (strategies.length === 0) return t('simulation.needsStrategy');
    if (recordedShoes && strategies.some(({ locked }) => locked)) return t('simulation.lockedBacktest');
    return recordedShoes?.length === 0 ? t('simulation.needsShoes') : null;
  }

  return (
    <>
      <FormScroll>
        <StrategyChooser
          library={library}
          strategies={strategies}
          isComparison={isComparison}
          onChoose={setStrategyIds}
        />
        {strategies.some(({ updatedAt }) => updatedAt > repeatedRunTime) && (
          <Notice tone="accent" icon="create" text={t('simulation.editedSinceReport')} />
        )}
        <ShoeSourceCard
          form={form}
          endedShoes={endedShoes}
          recordedShoes={recordedShoes}
          onChoose={setShoeIds}
        />
        <TableSettingsCard form={form} recordedShoes={recordedShoes} />
      </FormScroll>
      <RunFooter
        blockingReason={findBlockingReason()}
        runState={runState}
        onRun={() => runGated(handleRun)}
      />
      {discardDialog}
    </>
  );
}
