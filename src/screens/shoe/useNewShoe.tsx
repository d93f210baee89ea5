import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Columns } from '../../components/layout/Columns';
import { useStores } from '../../context/AppContext';
import type { Shoe } from '../../storage/records/shoeRecord';
import { isEntitled } from '../../stores/access/entitlement';
import { useAction } from '../hooks/useAction';
import { useGate } from '../hooks/useGate';
import { useRootNavigation } from '../hooks/useRootNavigation';

/** Opens Shoe setup. A free user who has a shoe in progress is first offered to resume or end it. */
export function useNewShoe(shoes: Shoe[]) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const stores = useStores();
  const runGated = useGate();
  const [isAsking, setIsAsking] = useState(false);
  const openShoes = shoes.filter(({ status }) => status === 'in_progress');
  const openShoe = openShoes.at(0);

  function openSetup() {
    setIsAsking(false);
    navigation.navigate('ShoeSetup');
  }

  function requestNewShoe() {
    if (!openShoe || isEntitled(stores.access.getStatus())) openSetup();
    else setIsAsking(true);
  }

  function handleResume(shoeId: string) {
    setIsAsking(false);
    navigation.navigate('ShoeTable', { shoeId });
  }

  function handleSeePlans() {
    setIsAsking(false);
    runGated(openSetup);
  }

  // Several shoes can be left in progress from the trial; the dialog then moves on to the next one.
  const handleEnd = useAction(async (shoeId: string) => {
    await stores.shoes.endShoe(shoeId);
    if (openShoes.length === 1) openSetup();
  });

  const limitDialog = isAsking && openShoe && (
    <Dialog
      showsToasts
      title={t('shoe.limit.title', { name: openShoe.name })}
      message={t('shoe.limit.message')}
      onDismiss={() => setIsAsking(false)}
    >
      <Button label={t('shoe.limit.resume')} onPress={() => handleResume(openShoe.id)} />
      <Button variant="outline" label={t('shoe.limit.end')} onPress={() => handleEnd(openShoe.id)} />
      <Columns>
        <Button isSmall variant="plain" label={t('common.cancel')} onPress={() => setIsAsking(false)} />
        <Button isSmall variant="plain" label={t('access.seePlans')} onPress={handleSeePlans} />
      </Columns>
    </Dialog>
  );
  return { requestNewShoe, limitDialog };
}
