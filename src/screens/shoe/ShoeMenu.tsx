import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { DialogForm } from '../../components/common/DialogForm';
import { IconButton } from '../../components/common/IconButton';
import { showToast } from '../../components/common/ToastHost';
import { useStores } from '../../context/AppContext';
import type { Shoe } from '../../storage/records/shoeRecord';
import type { ColorName } from '../../styles/theme';
import { useAction } from '../hooks/useAction';
import { useGate } from '../hooks/useGate';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { RenameShoeForm } from './RenameShoeForm';

type Page = 'actions' | 'rename' | 'delete';

interface ShoeMenuProps {
  shoe: Shoe;
  color: ColorName;
  onDeleted?: () => void;
}

/** A shoe's actions. Its pages share one dialog, because iOS cannot present a modal while another closes. */
export function ShoeMenu({ shoe, color, onDeleted }: ShoeMenuProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { shoes } = useStores();
  const runGated = useGate();
  const [page, setPage] = useState<Page | null>(null);

  function closeMenu() {
    setPage(null);
  }

  function handleBacktest() {
    closeMenu();
    runGated(() =>
      navigation.navigate('SimulationSetup', { shoeIds: [shoe.id], options: { shoesPerSession: 1 } }),
    );
  }

  const handleDelete = useAction(async () => {
    closeMenu();
    await shoes.deleteItem(shoe.id);
    showToast('success', t('deletion.done'));
    onDeleted?.();
  });

  function renderDialog() {
    if (page === 'rename') {
      return (
        <Dialog showsToasts title={t('shoe.rename')} onDismiss={closeMenu}>
          <RenameShoeForm shoe={shoe} onClose={closeMenu} />
        </Dialog>
      );
    }
    if (page === 'delete') {
      return (
        <Dialog
          title={t('deletion.titles.shoes', { name: shoe.name })}
          message={t('deletion.messages.shoes')}
          onDismiss={closeMenu}
        >
          <DialogForm
            isDestructive
            confirmLabel={t('common.delete')}
            onConfirm={handleDelete}
            onCancel={closeMenu}
          />
        </Dialog>
      );
    }
    return (
      <Dialog
        title={shoe.name}
        message={`${t(`shoe.modes.${shoe.mode}.name`)} · ${t('game.deckCount', { count: shoe.deckCount })}`}
        onDismiss={closeMenu}
      >
        {shoe.status === 'ended' && (
          <Button icon="flask" label={t('shoe.backtest')} onPress={handleBacktest} />
        )}
        <Button
          variant="tinted"
          icon="create-outline"
          label={t('shoe.rename')}
          onPress={() => setPage('rename')}
        />
        <Button variant="danger" icon="trash" label={t('shoe.delete')} onPress={() => setPage('delete')} />
        <Button variant="plain" label={t('common.cancel')} onPress={closeMenu} />
      </Dialog>
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('shoe.menu', { name: shoe.name })}
        color={color}
        onPress={() => setPage('actions')}
      />
      {page !== null && renderDialog()}
    </>
  );
}
