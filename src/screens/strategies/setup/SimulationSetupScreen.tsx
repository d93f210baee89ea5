import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { LoadBoundary } from '../../../components/common/LoadBoundary';
import { FormScreen } from '../../../components/layout/FormScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { LIMITS } from '../../../config/limits';
import { useStores } from '../../../context/AppContext';
import { useStoredValue } from '../../../context/useStoredValue';
import type { RootScreenProps } from '../../../navigation/types';
import { SimulationForm } from './SimulationForm';

export function SimulationSetupScreen({ navigation, route: { params } }: RootScreenProps<'SimulationSetup'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const library = useStoredValue(stores.strategies);
  const shoes = useStoredValue(stores.shoes);
  const rememberedOptions = useStoredValue(stores.simulationOptions);

  const isComparison = params.isComparison === true && library.value.length >= LIMITS.minComparisonSize;
  const recentStrategies = library.value.slice(0, isComparison ? LIMITS.minComparisonSize : 1);

  return (
    <FormScreen>
      <ScreenHeader
        title={t(isComparison ? 'simulation.compareTitle' : 'simulation.title')}
        onBack={navigation.goBack}
      />
      <LoadBoundary sources={[library, shoes, rememberedOptions]}>
        {library.value.length === 0 ? (
          <EmptyState
            icon="git-branch"
            title={t('strategies.emptyTitle')}
            message={t('simulation.noStrategyMessage')}
            actionLabel={t('simulation.noStrategyAction')}
            onAction={() => navigation.popTo('Tabs', { screen: 'StrategiesTab' })}
          />
        ) : (
          <SimulationForm
            library={library.value}
            endedShoes={shoes.value.filter(({ status }) => status === 'ended')}
            isComparison={isComparison}
            initialStrategyIds={params.strategyIds ?? recentStrategies.map(({ id }) => id)}
            initialShoeIds={params.shoeIds ?? null}
            repeatedRunTime={params.repeatedRunTime}
            initialOptions={{ ...rememberedOptions.value, ...params.options }}
          />
        )}
      </LoadBoundary>
    </FormScreen>
  );
}
