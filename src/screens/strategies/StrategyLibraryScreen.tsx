import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FadeUp } from '../../components/common/FadeUp';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { TextField, VERBATIM_INPUT_PROPS } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenContent';
import { HeaderButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import { LIMITS } from '../../config/limits';
import { useStores } from '../../context/AppContext';
import { useStoredValue } from '../../context/useStoredValue';
import type { TemplateId } from '../../data/templates';
import type { StrategiesScreenProps } from '../../navigation/types';
import type { Strategy } from '../../stores/strategies/strategy';
import { normalizeName } from '../../utils/names';
import { useDeletion } from '../hooks/useDeletion';
import { useGate } from '../hooks/useGate';
import { KeptItemsCard } from '../settings/KeptItemsCard';
import { StrategyRow } from './StrategyRow';
import { TemplateCarousel } from './TemplateCarousel';

/** In a longer library, Compare and the templates move above the list, where they need no scrolling. */
const SHORT_LIBRARY_SIZE = 8;

export function StrategyLibraryScreen({ navigation }: StrategiesScreenProps<'StrategyLibrary'>) {
  const { t } = useTranslation();
  const runGated = useGate();
  const library = useStoredValue(useStores().strategies);
  const { requestDeletion, deletionDialog } = useDeletion('strategies');
  const [query, setQuery] = useState('');

  const strategyCount = library.value.length;
  const normalizedQuery = strategyCount === 0 ? '' : normalizeName(query);
  const matches = library.value.filter(({ name }) => normalizeName(name).includes(normalizedQuery));

  function openEditor(templateId?: TemplateId) {
    runGated(() => navigation.navigate('StrategyEditor', { templateId }));
  }

  function openStrategy({ id }: Strategy) {
    runGated(() => navigation.navigate('StrategyDetail', { strategyId: id }));
  }

  function renderStrategy({ item: strategy, index }: { item: Strategy; index: number }) {
    return (
      <FadeUp index={index}>
        <StrategyRow strategy={strategy} onOpen={openStrategy} onDelete={requestDeletion} />
      </FadeUp>
    );
  }

  const tools = normalizedQuery === '' && (
    <>
      {strategyCount >= LIMITS.minComparisonSize && (
        <Button
          variant="outline"
          icon="git-compare"
          label={t('strategies.compare')}
          onPress={() => runGated(() => navigation.navigate('SimulationSetup', { isComparison: true }))}
        />
      )}
      <TemplateCarousel onSelect={openEditor} />
    </>
  );

  const listHeader = (
    <>
      <KeptItemsCard kind="strategies" count={strategyCount} />
      {strategyCount > 0 && (
        <TextField
          {...VERBATIM_INPUT_PROPS}
          isLabelHidden
          icon="search"
          label={t('strategies.search')}
          placeholder={t('strategies.search')}
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {strategyCount > SHORT_LIBRARY_SIZE && tools}
    </>
  );

  const emptyState =
    strategyCount === 0 ? (
      <EmptyState
        icon="git-branch"
        title={t('strategies.emptyTitle')}
        message={t('strategies.emptyMessage')}
        actionLabel={t('strategies.create')}
        onAction={openEditor}
      />
    ) : (
      <EmptyState
        icon="search"
        title={t('strategies.noMatchTitle')}
        message={t('strategies.noMatchMessage')}
        actionLabel={t('strategies.clearSearch')}
        onAction={() => setQuery('')}
      />
    );

  return (
    <Screen>
      <ScreenHeader title={t('tabs.strategies')}>
        <HeaderButton
          icon="download-outline"
          label={t('transfer.import')}
          onPress={() => runGated(() => navigation.navigate('Import'))}
        />
        <HeaderButton icon="add" label={t('common.new')} onPress={openEditor} />
      </ScreenHeader>
      <LoadBoundary sources={[library]}>
        <ScreenList
          data={matches}
          renderItem={renderStrategy}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<>{strategyCount <= SHORT_LIBRARY_SIZE && tools}</>}
        />
      </LoadBoundary>
      {deletionDialog}
    </Screen>
  );
}
