import { useRootNavigation } from '../hooks/useRootNavigation';

/** Returns a function that closes the current task and opens a strategy's detail above the library. */
export function useShowStrategy(): (strategyId: string) => void {
  const navigation = useRootNavigation();
  return (strategyId) => {
    const routes = [
      { name: 'StrategyLibrary' as const },
      { name: 'StrategyDetail' as const, params: { strategyId } },
    ];
    navigation.navigate('Tabs', { screen: 'StrategiesTab', params: { state: { routes } } }, { pop: true });
  };
}
