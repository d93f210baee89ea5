import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DialogForm } from '../../components/common/DialogForm';
import { FormTextField } from '../../components/forms/FormTextField';
import { useStores } from '../../context/AppContext';
import type { Shoe } from '../../storage/records/shoeRecord';
import { nameSchema } from '../../utils/inputSchemas';
import { useAction } from '../hooks/useAction';
import { useValidatedForm } from '../hooks/useValidatedForm';

const renameSchema = z.object({ name: nameSchema });

export function RenameShoeForm({ shoe, onClose }: { shoe: Shoe; onClose: () => void }) {
  const { t } = useTranslation();
  const { shoes } = useStores();
  const { form, createSubmitHandler } = useValidatedForm(renameSchema, { name: shoe.name }, ['name']);

  const handleSave = useAction(
    createSubmitHandler(async ({ name }) => {
      await shoes.renameShoe(shoe.id, name);
      onClose();
    }),
  );

  return (
    <DialogForm confirmLabel={t('common.save')} onConfirm={handleSave} onCancel={onClose}>
      <FormTextField
        form={form}
        name="name"
        label={t('common.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => handleSave()}
      />
    </DialogForm>
  );
}
