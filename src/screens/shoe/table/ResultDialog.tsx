import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/common/Dialog';
import { DialogForm } from '../../../components/common/DialogForm';
import { Field } from '../../../components/forms/Field';
import { KeyRow } from '../../../components/table/Key';
import { OutcomeKeys } from '../../../components/table/OutcomeKeys';
import { type SpliceEdit } from '../../../engine/shoeEdits';
import type { Outcome } from '../../../engine/types';

interface ResultDialogProps {
  index: number;
  outcome: Outcome;
  canInsert: boolean;
  onEdit: (edit: SpliceEdit) => void;
  onClose: () => void;
}

/** Changes or removes the result at `index`, or inserts one before it. */
export function ResultDialog({ index, outcome, canInsert, onEdit, onClose }: ResultDialogProps) {
  const { t } = useTranslation();

  function spliceResults(deleteCount: number, outcomes: Outcome[]) {
    onClose();
    onEdit({ kind: 'splice_results', index, deleteCount, outcomes });
  }

  return (
    <Dialog
      title={t('shoe.results.bead', { number: index + 1, outcome: t(`game.outcomes.${outcome}`) })}
      onDismiss={onClose}
    >
      <DialogForm
        isDestructive
        confirmLabel={t('shoe.results.remove')}
        onConfirm={() => spliceResults(1, [])}
        onCancel={onClose}
      >
        <Field label={t('shoe.results.change')}>
          <KeyRow>
            <OutcomeKeys
              labelPrefix={t('shoe.results.change')}
              onPress={(chosen) => spliceResults(1, [chosen])}
            />
          </KeyRow>
        </Field>
        <Field label={t('shoe.results.insert')}>
          <KeyRow>
            <OutcomeKeys
              labelPrefix={t('shoe.results.insert')}
              disabled={!canInsert}
              onPress={(chosen) => spliceResults(0, [chosen])}
            />
          </KeyRow>
        </Field>
      </DialogForm>
    </Dialog>
  );
}
