import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SwipeToDelete } from '../../components/common/SwipeToDelete';
import { useDateFormatter } from '../../context/useDateFormatter';
import type { Strategy } from '../../stores/strategies/strategy';
import { StrategyIcon } from './StrategyIcon';

interface StrategyRowProps {
  strategy: Strategy;
  onOpen: (strategy: Strategy) => void;
  onDelete: (strategy: Strategy) => void;
}

export const StrategyRow = memo(function StrategyRow({ strategy, onOpen, onDelete }: StrategyRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const rule = strategy.locked
    ? t('strategies.rulesHidden')
    : t(`rules.sides.${strategy.rules.sideRule}.summary`);
  return (
    <SwipeToDelete itemName={strategy.name} onDelete={() => onDelete(strategy)}>
      <ListCard>
        <ListRow
          leading={<StrategyIcon strategy={strategy} />}
          title={strategy.name}
          subtitle={t('strategies.rowSubtitle', { rule, date: formatDate(strategy.updatedAt) })}
          onPress={() => onOpen(strategy)}
        />
      </ListCard>
    </SwipeToDelete>
  );
});
