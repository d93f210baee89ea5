import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../styles/theme';
import { Columns } from '../layout/Columns';
import { Button } from './Button';

interface DialogFormProps {
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Fields, which scroll when the keyboard leaves too little room. */
  children?: ReactNode;
}

/** The content of a `Dialog` that ends in Cancel and a confirming button. */
export function DialogForm({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: DialogFormProps) {
  const { t } = useTranslation();
  return (
    <>
      {children && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.fields}
        >
          {children}
        </ScrollView>
      )}
      <Columns>
        <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  // The margin and padding leave room for a field's focus ring.
  scroll: { flexGrow: 0, margin: -SPACING.tiny },
  fields: { gap: SPACING.medium, padding: SPACING.tiny },
});
