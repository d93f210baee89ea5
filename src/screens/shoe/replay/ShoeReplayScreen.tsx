import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useStores } from '../../../context/AppContext';
import { useStoredItem } from '../../../context/useStoredItem';
import type { RootScreenProps } from '../../../navigation/types';
import { SeedButton } from '../SeedButton';
import { ShoeMenu } from '../ShoeMenu';
import { ReplayView } from './ReplayView';

export function ShoeReplayScreen({ navigation, route }: RootScreenProps<'ShoeReplay'>) {
  const shoe = useStoredItem(useStores().shoes, route.params.shoeId);

  if (!shoe) return null;
  return (
    <Screen>
      <ScreenHeader title={shoe.name} onBack={navigation.goBack}>
        {shoe.mode === 'random' && <SeedButton seed={shoe.seed} deckCount={shoe.deckCount} />}
        <ShoeMenu shoe={shoe} color="onSurface" onDeleted={navigation.goBack} />
      </ScreenHeader>
      <ReplayView shoe={shoe} bets={null} />
    </Screen>
  );
}
