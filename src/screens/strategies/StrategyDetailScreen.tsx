import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { showToast } from '../../components/common/ToastHost';
import { Screen, ScreenFooter } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { HeaderButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStores } from '../../context/AppContext';
import { useDateFormatter } from '../../context/useDateFormatter';
import { useStoredItem } from '../../context/useStoredItem';
import type { StrategiesScreenProps } from '../../navigation/types';
import type { EditableStrategy } from '../../stores/strategies/strategy';
import { useAction } from '../hooks/useAction';
import { useDeletion } from '../hooks/useDeletion';
import { useGate } from '../hooks/useGate';
import { RuleSummary } from './RuleSummary';
import { StrategyIcon } from './StrategyIcon';

export function StrategyDetailScreen({ navigation, route }: StrategiesScreenProps<'StrategyDetail'>) {
  const { strategyId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { strategies } = useStores();
  const strategy = useStoredItem(strategies, strategyId);
  const runGated = useGate();
  const { requestDeletion, deletionDialog } = useDeletion('strategies', navigation.goBack);

  const handleDuplicate = useAction(async (original: EditableStrategy) => {
    navigation.replace('StrategyDetail', { strategyId: await strategies.addStrategy(original) });
    showToast('success', t('strategies.duplicated'));
  });

  if (!strategy) return null;
  return (
    <Screen>
      <ScreenHeader title={t('strategies.detailTitle')} onBack={navigation.goBack}>
        {!strategy.locked && (
          <HeaderButton
            icon="create-outline"
            label={t('strategies.edit')}
            onPress={() => runGated(() => navigation.navigate('StrategyEditor', { strategyId }))}
          />
        )}
      </ScreenHeader>
      <ScreenScroll>
        <ListCard>
          <ListRow
            leading={<StrategyIcon strategy={strategy} />}
            title={strategy.name}
            subtitle={t('strategies.updated', { date: formatDateTime(strategy.updatedAt) })}
          />
        </ListCard>
        <RuleSummary subject={strategy} />
        {!strategy.locked && strategy.notes !== '' && (
          <Card title={t('strategies.notes')}>
            <AppText variant="small" selectable>
              {strategy.notes}
            </AppText>
          </Card>
        )}
        <ListCard>
          <ListRow
            leading={<IconTile name="share-outline" />}
            title={t('transfer.exportTitle')}
            subtitle={t('transfer.exportSubtitle')}
            onPress={() => runGated(() => navigation.navigate('Export', { strategyId }))}
          />
          {!strategy.locked && (
            <ListRow
              leading={<IconTile name="copy-outline" />}
              title={t('strategies.duplicate')}
              subtitle={t('strategies.duplicateSubtitle')}
              onPress={() => runGated(() => handleDuplicate(strategy))}
            />
          )}
        </ListCard>
        <Button
          variant="danger"
          icon="trash"
          label={t('strategies.delete')}
          onPress={() => requestDeletion(strategy)}
        />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          icon="play"
          label={t('simulation.title')}
          onPress={() =>
            runGated(() => navigation.navigate('SimulationSetup', { strategyIds: [strategyId] }))
          }
        />
      </ScreenFooter>
      {deletionDialog}
    </Screen>
  );
}
