import { useRootNavigation } from '../hooks/useRootNavigation';

/** Returns a function that closes the current task and opens a strategy's detail above the library. */
export function useShowStrategy(): (strategyId: string) => void {
  const navigation = useRootNavigation();
  return (strategyId) => {
    const params = { screen: 'StrategyDetail', params: { strategyId }, initial: false } as const;
    navigation.navigate('Tabs', { screen: 'StrategiesTab', params }, { pop: true });
  };
}
