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
  /** The dialog stays mounted while closed, so that closing it does not lose the text. */
  isOpen: boolean;
  maxCount: number;
  onAdd: (outcomes: Outcome[]) => void;
  onClose: () => void;
}

export function PasteResultsDialog({ isOpen, maxCount, onAdd, onClose }: PasteResultsDialogProps) {
  const { t } = useTranslation();
  const schema = z.object({ results: createTextSchema((text) => parseOutcomes(text, maxCount)) });
  const { form, createSubmitHandler } = useValidatedForm(schema, { results: '' }, ['results']);

  const handleAdd = useAction(
    createSubmitHandler(({ results }) => {
      onAdd(results);
      form.reset();
      onClose();
    }),
  );

  if (!isOpen) return null;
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
