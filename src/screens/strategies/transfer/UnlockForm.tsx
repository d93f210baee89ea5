import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { RowCard } from '../../../components/common/RowCard';
import { showToast } from '../../../components/common/ToastHost';
import { WaitIndicator } from '../../../components/common/WaitIndicator';
import { FormFooter, FormScroll } from '../../../components/layout/FormScreen';
import { useStores } from '../../../context/AppContext';
import { useStoredValue } from '../../../context/useStoredValue';
import type { ChosenFile } from '../../../stores/strategies/strategyTransfer';
import { useAction } from '../../hooks/useAction';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useShowStrategy } from '../useShowStrategy';
import { PassphraseField } from './PassphraseField';
import { enteredPassphraseSchema } from './passphraseSchema';

interface UnlockFormProps {
  file: ChosenFile;
  onChooseAnother: () => void;
  /** Called when the passphrase is right but the decrypted rules are invalid. */
  onInvalidFile: () => void;
}

export function UnlockForm({ file, onChooseAnother, onInvalidFile }: UnlockFormProps) {
  const { t } = useTranslation();
  const { strategies, transfer } = useStores();
  const library = useStoredValue(strategies).value;
  const showStrategy = useShowStrategy();
  const { isRunning, runTask, cancelTask } = useCancellableTask();
  const { form, createSubmitHandler } = useValidatedForm(enteredPassphraseSchema, { passphrase: '' }, [
    'passphrase',
  ]);
  const { discardDialog, markSaved } = useDiscardGuard(form, { isSubmitting: isRunning });
  const earlierImport = library.find(
    (strategy) => strategy.locked && strategy.originHash === file.originHash,
  );

  async function importFile({ passphrase }: { passphrase: string }) {
    const result = await runTask((signal) => transfer.importFile(file, passphrase, signal));
    if (result?.kind === 'incorrect_passphrase') {
      form.setError('passphrase', { message: t('transfer.incorrectPassphrase') });
    } else if (result?.kind === 'invalid_file') {
      onInvalidFile();
    } else if (result?.kind === 'imported') {
      markSaved();
      showStrategy(result.strategyId);
      showToast('success', t('transfer.imported'));
    }
  }

  const handleImport = useAction(createSubmitHandler(importFile));

  return (
    <>
      <FormScroll>
        <RowCard
          icon="document-lock"
          tone="accent"
          title={file.name}
          subtitle={t('transfer.unlockInstruction')}
        >
          <PassphraseField
            form={form}
            name="passphrase"
            label={t('transfer.passphrase')}
            autoFocus
            returnKeyType="go"
            onSubmitEditing={() => handleImport()}
          />
        </RowCard>
        {earlierImport && (
          <RowCard
            icon="copy"
            title={t('transfer.knownFileTitle')}
            subtitle={t('transfer.knownFileDetail', { name: earlierImport.name })}
          />
        )}
        <Button
          variant="plain"
          label={t('transfer.chooseAnother')}
          disabled={isRunning}
          onPress={onChooseAnother}
        />
      </FormScroll>
      <FormFooter>
        {isRunning ? (
          <WaitIndicator label={t('transfer.unlocking')} onCancel={cancelTask} />
        ) : (
          <Button
            label={t(earlierImport ? 'transfer.importAsCopy' : 'transfer.import')}
            onPress={handleImport}
          />
        )}
      </FormFooter>
      {discardDialog}
    </>
  );
}
