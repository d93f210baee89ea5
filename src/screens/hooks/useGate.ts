import { useStores } from '../../context/AppContext';
import { isEntitled } from '../../stores/access/entitlement';
import { useRootNavigation } from './useRootNavigation';

/**
 * Returns a function that runs an action when the user is entitled, and otherwise opens the Paywall first.
 */
export function useGate(): (action: () => void) => void {
  const navigation = useRootNavigation();
  const { access, paywall } = useStores();

  return (action) => {
    if (isEntitled(access.getStatus())) {
      action();
    } else {
      paywall.setState({ pendingAction: action });
      navigation.navigate('Paywall');
    }
  };
}
