import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Dialog } from '../../../components/common/Dialog';
import { DialogForm } from '../../../components/common/DialogForm';
import { FormTextField } from '../../../components/forms/FormTextField';
import { VERBATIM_INPUT_PROPS } from '../../../components/forms/TextField';
import type { Outcome } from '../../../engine/types';
import { createTextSchema } from '../../../utils/inputSchemas';
import { parseOutcomes } from '../../../utils/parseOutcomes';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';

interface PasteResultsDialogProps {
  maxCount: number;
  onAdd: (outcomes: Outcome[]) => void;
  onClose: () => void;
}

export function PasteResultsDialog({ maxCount, onAdd, onClose }: PasteResultsDialogProps) {
  const { t } = useTranslation();
  const schema = z.object({ results: createTextSchema((text) => parseOutcomes(text, maxCount)) });
  const { form, createSubmitHandler } = useValidatedForm(schema, { results: '' }, ['results']);

  const handleAdd = useAction(
    createSubmitHandler(({ results }) => {
      onAdd(results);
      onClose();
    }),
  );

  return (
    <Dialog title={t('shoe.results.pasteTitle')} onDismiss={onClose}>
      <DialogForm confirmLabel={t('shoe.results.add')} onConfirm={handleAdd} onCancel={onClose}>
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          form={form}
          name="results"
          label={t('shoe.results.pasteField')}
          hint={t('shoe.results.pasteHint')}
          autoCapitalize="characters"
          autoFocus
          multiline
          returnKeyType="default"
        />
      </DialogForm>
    </Dialog>
  );
}
