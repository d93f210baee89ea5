import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from '../../../context/AppContext';
import { useAccessStatus } from '../../../context/useAccessStatus';
import { isEntitled } from '../../../stores/access/entitlement';
import { useRootNavigation } from '../../hooks/useRootNavigation';

/** Once the user is entitled, closes the Paywall and continues the gated action that opened it. */
export function usePendingAction(): void {
  const navigation = useRootNavigation();
  const { paywall } = useStores();
  const isFocused = useIsFocused();
  const hasAccess = isEntitled(useAccessStatus());

  useEffect(() => {
    const { pendingAction } = paywall.getState();
    if (!hasAccess || !isFocused || !pendingAction) return;
    navigation.goBack();
    pendingAction();
  }, [hasAccess, isFocused, navigation, paywall]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => paywall.setState({ pendingAction: null })),
    [navigation, paywall],
  );
}
