import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Columns } from '../layout/Columns';
import { ChoiceRow } from './ChoiceRow';

interface PickerDialogProps<Item> {
  title: string;
  items: Item[];
  describeItem: (item: Item) => string;
  initialIds: string[];
  minCount: number;
  /** With 1, a tap on an item chooses it and closes the dialog. */
  maxCount: number;
  onChoose: (ids: string[]) => void;
  onClose: () => void;
}

export function PickerDialog<Item extends { id: string; name: string }>({
  title,
  items,
  describeItem,
  initialIds,
  minCount,
  maxCount,
  onChoose,
  onClose,
}: PickerDialogProps<Item>) {
  const { t } = useTranslation();
  const [ids, setIds] = useState(initialIds);
  const isSingleChoice = maxCount === 1;

  function confirmChoice(chosenIds: string[]) {
    onChoose(chosenIds);
    onClose();
  }

  function handlePressItem(id: string) {
    if (isSingleChoice) confirmChoice([id]);
    else setIds(ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]);
  }

  return (
    <Dialog title={title} onDismiss={onClose}>
      <FlatList
        data={items}
        extraData={ids}
        style={styles.list}
        renderItem={({ item }) => (
          <ChoiceRow
            role={isSingleChoice ? 'radio' : 'checkbox'}
            title={item.name}
            subtitle={describeItem(item)}
            isChecked={ids.includes(item.id)}
            disabled={!isSingleChoice && ids.length >= maxCount && !ids.includes(item.id)}
            onPress={() => handlePressItem(item.id)}
          />
        )}
      />
      {!isSingleChoice && (
        <Button isSmall variant="plain" label={t('common.clearSelection')} onPress={() => setIds([])} />
      )}
      <Columns>
        <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
        {!isSingleChoice && (
          <Button
            label={t('common.done')}
            disabled={ids.length < minCount}
            onPress={() => confirmChoice(ids)}
          />
        )}
      </Columns>
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, marginHorizontal: -SPACING.medium } });
