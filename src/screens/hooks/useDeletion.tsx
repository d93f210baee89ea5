import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { showToast } from '../../components/common/ToastHost';
import { useStores } from '../../context/AppContext';
import { useAction } from './useAction';

export interface NamedItem {
  id: string;
  name: string;
}

/** Deletes an item of a store after the user confirms in `deletionDialog`. */
export function useDeletion(storeName: 'strategies' | 'runs', onDeleted?: () => void) {
  const { t } = useTranslation();
  const store = useStores()[storeName];
  const [item, setItem] = useState<NamedItem | null>(null);

  const handleDelete = useAction(async (id: string) => {
    await store.deleteItem(id);
    showToast('success', t('deletion.done'));
    onDeleted?.();
  });

  const deletionDialog = item && (
    <ConfirmDialog
      title={t(`deletion.titles.${storeName}`, { name: item.name })}
      message={t(`deletion.messages.${storeName}`)}
      confirmLabel={t('common.delete')}
      onConfirm={() => handleDelete(item.id)}
      onClose={() => setItem(null)}
    />
  );
  return { requestDeletion: setItem, deletionDialog };
}
