import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { showToast } from '../../../components/common/ToastHost';
import { Screen } from '../../../components/layout/Screen';
import { HeaderButton, ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useStores } from '../../../context/AppContext';
import { useStoredItem } from '../../../context/useStoredItem';
import { getTableState } from '../../../engine/shoe';
import { type ShoeEdit } from '../../../engine/shoeEdits';
import type { RootScreenProps } from '../../../navigation/types';
import { showFailure, useAction } from '../../hooks/useAction';
import { CardTable } from './CardTable';
import { ResultTable } from './ResultTable';

export function ShoeTableScreen({ navigation, route }: RootScreenProps<'ShoeTable'>) {
  const { shoeId } = route.params;
  const { t } = useTranslation();
  const { shoes } = useStores();
  const shoe = useStoredItem(shoes, shoeId);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        shoes.discardIfEmpty(shoeId).catch((error: unknown) => showFailure(t, error));
      }),
    [navigation, shoes, shoeId, t],
  );

  // Not a `useAction`, which would drop a tap made while the previous card is being written.
  function handleEdit(edit: ShoeEdit) {
    if (!navigation.isFocused()) return;
    shoes.editShoe(shoeId, edit).catch((error: unknown) => showFailure(t, error));
  }

  const handleEnd = useAction(async () => {
    const result = await shoes.endShoe(shoeId);
    navigation.goBack();
    showToast('success', t(`shoe.endResults.${result}`));
  });

  function handlePressEnd() {
    if (shoes.hasPendingHand(shoeId)) setIsConfirmingEnd(true);
    else handleEnd();
  }

  if (!shoe) return null;
  const table = getTableState(shoe.mode === 'results' ? [] : shoe.cards);

  return (
    <Screen>
      <ScreenHeader
        title={shoe.mode === 'results' ? shoe.name : t('shoe.handTitle', { number: table.handNumber })}
        onBack={navigation.goBack}
      >
        <HeaderButton
          label={t(shoe.status === 'ended' ? 'common.done' : 'shoe.end')}
          onPress={handlePressEnd}
        />
      </ScreenHeader>
      {shoe.mode === 'results' ? (
        <ResultTable shoe={shoe} onEdit={handleEdit} />
      ) : (
        <CardTable shoe={shoe} table={table} onEdit={handleEdit} />
      )}
      {isConfirmingEnd && (
        <ConfirmDialog
          title={t('shoe.midHandTitle')}
          message={t('shoe.midHandMessage')}
          confirmLabel={t('shoe.midHandConfirm')}
          onConfirm={handleEnd}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
}
