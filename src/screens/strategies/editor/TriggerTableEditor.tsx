import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/common/Dialog';
import { DialogForm } from '../../../components/common/DialogForm';
import { Field } from '../../../components/forms/Field';
import { buildOptions } from '../../../components/forms/Option';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { LIMITS } from '../../../config/limits';
import { type HistoryTrigger, SIDES } from '../../../engine/types';
import { checkUniqueSuffix, triggerSchema } from '../../../utils/strategySchema';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { describeTrigger } from '../describeStrategy';
import { EntryList } from './EntryList';
import { putEntry, removeEntry } from './tableEdits';
import { WinnersInput } from './WinnersInput';

const NEW_TRIGGER: HistoryTrigger = { suffix: '', side: 'player' };

interface TriggerTableEditorProps {
  triggers: HistoryTrigger[];
  onChange: (triggers: HistoryTrigger[]) => void;
}

interface TriggerDialogProps extends TriggerTableEditorProps {
  index: number;
  onClose: () => void;
}

function TriggerDialog({ triggers, index, onChange, onClose }: TriggerDialogProps) {
  const { t } = useTranslation();
  const schema = triggerSchema.superRefine((trigger, context) =>
    checkUniqueSuffix(trigger, removeEntry(triggers, index), context),
  );
  const { form, createSubmitHandler } = useValidatedForm(schema, triggers.at(index) ?? NEW_TRIGGER, []);
  const { control } = form;
  const { errors } = useFormState({ control });
  const { value: suffix, onChange: setSuffix } = useController({ control, name: 'suffix' }).field;
  const { value: side, onChange: setSide } = useController({ control, name: 'side' }).field;

  const handleConfirm = useAction(
    createSubmitHandler((trigger) => {
      onChange(putEntry(triggers, index, trigger));
      onClose();
    }),
  );

  return (
    <Dialog title={t('editor.triggers.title', { number: index + 1 })} onDismiss={onClose}>
      <DialogForm confirmLabel={t('common.done')} onConfirm={handleConfirm} onCancel={onClose}>
        <Field
          label={t('editor.triggers.winners')}
          hint={t('editor.triggers.winnersHint')}
          error={errors.suffix?.message}
        >
          <WinnersInput letters={suffix} onChange={setSuffix} />
        </Field>
        <Field label={t('editor.triggers.side')}>
          <SegmentedControl
            label={t('editor.triggers.side')}
            options={buildOptions([...SIDES, null], (option) =>
              t(option ? `game.outcomes.${option}` : 'rules.noBet'),
            )}
            value={side}
            onChange={setSide}
          />
        </Field>
      </DialogForm>
    </Dialog>
  );
}

export function TriggerTableEditor({ triggers, onChange }: TriggerTableEditorProps) {
  const { t } = useTranslation();
  return (
    <EntryList
      sentences={triggers.map((trigger) => describeTrigger(t, trigger))}
      maxCount={LIMITS.triggerCount}
      addLabel={t('editor.triggers.add')}
      onRemove={(index) => onChange(removeEntry(triggers, index))}
      renderEditDialog={(index, onClose) => (
        <TriggerDialog triggers={triggers} index={index} onChange={onChange} onClose={onClose} />
      )}
    />
  );
}
