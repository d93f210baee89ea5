import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/common/Dialog';
import { DialogForm } from '../../../components/common/DialogForm';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Stepper } from '../../../components/forms/Stepper';
import { LIMITS } from '../../../config/limits';
import type { StakingStep } from '../../../engine/types';
import { wholeNumberTextSchema } from '../../../utils/inputSchemas';
import { multiplierSchema, stepSchema } from '../../../utils/strategySchema';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { describeStep } from '../describeStrategy';
import { EntryList } from './EntryList';
import { putEntry, removeStep } from './tableEdits';

const NEW_STEP: StakingStep = { multiplier: 1, nextIndexOnWin: 0, nextIndexOnLoss: 0 };
const LINK_NAMES = ['nextIndexOnWin', 'nextIndexOnLoss'] as const;

const stepDraftSchema = stepSchema.extend({ multiplier: wholeNumberTextSchema.pipe(multiplierSchema) });

interface StepTableEditorProps {
  steps: StakingStep[];
  onChange: (steps: StakingStep[]) => void;
}

interface StepDialogProps extends StepTableEditorProps {
  index: number;
  onClose: () => void;
}

function StepDialog({ steps, index, onChange, onClose }: StepDialogProps) {
  const { t } = useTranslation();
  const step = steps.at(index) ?? NEW_STEP;
  const initialDraft = { ...step, multiplier: String(step.multiplier) };
  const { form, createSubmitHandler } = useValidatedForm(stepDraftSchema, initialDraft, ['multiplier']);

  const handleConfirm = useAction(
    createSubmitHandler((editedStep) => {
      onChange(putEntry(steps, index, editedStep));
      onClose();
    }),
  );

  return (
    <Dialog title={t('editor.steps.title', { number: index + 1 })} onDismiss={onClose}>
      <DialogForm confirmLabel={t('common.done')} onConfirm={handleConfirm} onCancel={onClose}>
        <FormTextField
          form={form}
          name="multiplier"
          label={t('editor.steps.multiplier')}
          inputMode="numeric"
          selectTextOnFocus
        />
        {LINK_NAMES.map((name) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field }) => (
              <Stepper
                label={t(`editor.steps.${name}`)}
                value={field.value}
                minimum={0}
                maximum={Math.max(steps.length - 1, index)}
                formatValue={(stepIndex) => String(stepIndex + 1)}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </DialogForm>
    </Dialog>
  );
}

export function StepTableEditor({ steps, onChange }: StepTableEditorProps) {
  const { t } = useTranslation();
  return (
    <EntryList
      sentences={steps.map((step) => describeStep(t, step))}
      maxCount={LIMITS.stepCount}
      addLabel={t('editor.steps.add')}
      onRemove={(index) => onChange(removeStep(steps, index))}
      renderEditDialog={(index, onClose) => (
        <StepDialog steps={steps} index={index} onChange={onChange} onClose={onClose} />
      )}
    />
  );
}
