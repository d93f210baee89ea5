import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/common/IconTile';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { PickerDialog } from '../../../components/forms/PickerDialog';
import { LIMITS } from '../../../config/limits';
import type { Strategy } from '../../../stores/strategies/strategy';
import { describeAmounts } from '../describeStrategy';
import { StrategyIcon } from '../StrategyIcon';

interface StrategyChooserProps {
  library: Strategy[];
  strategies: Strategy[];
  isComparison: boolean;
  onChoose: (strategyIds: string[]) => void;
}

export function StrategyChooser({ library, strategies, isComparison, onChoose }: StrategyChooserProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(isComparison ? 'simulation.chooseStrategies' : 'simulation.chooseStrategy');
  const maxCount = isComparison ? LIMITS.maxComparisonSize : 1;

  return (
    <>
      <ListCard>
        {strategies.map((strategy) => (
          <ListRow
            key={strategy.id}
            leading={<StrategyIcon strategy={strategy} />}
            title={strategy.name}
            subtitle={describeAmounts(t, strategy)}
            onPress={() => setIsPickerOpen(true)}
          />
        ))}
        {strategies.length < Math.min(maxCount, library.length) && (
          <ListRow
            leading={<IconTile name="add" tone="neutral" />}
            title={title}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      {isPickerOpen && (
        <PickerDialog
          title={title}
          items={library}
          describeItem={(strategy) => describeAmounts(t, strategy)}
          initialIds={strategies.map(({ id }) => id)}
          minCount={isComparison ? LIMITS.minComparisonSize : 1}
          maxCount={maxCount}
          onChoose={onChoose}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
