import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/common/Button';
import { ErrorNotice, Notice } from '../../../components/common/Notice';
import { RowCard } from '../../../components/common/RowCard';
import { showToast } from '../../../components/common/ToastHost';
import { WaitIndicator } from '../../../components/common/WaitIndicator';
import { Columns } from '../../../components/layout/Columns';
import { FormFooter, FormScreen, FormScroll } from '../../../components/layout/FormScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useServices, useStores } from '../../../context/AppContext';
import { useStoredItem } from '../../../context/useStoredItem';
import type { RootScreenProps } from '../../../navigation/types';
import type { FileFailure, OutgoingFile } from '../../../services/files/FileService';
import { useAction } from '../../hooks/useAction';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { PassphraseField } from './PassphraseField';
import { newPassphraseSchema } from './passphraseSchema';

type Delivery = 'shareFile' | 'saveFile';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>) {
  const { strategyId } = route.params;
  const { t } = useTranslation();
  const { files } = useServices();
  const { strategies, transfer } = useStores();
  const strategy = useStoredItem(strategies, strategyId);
  const { isRunning, runTask, cancelTask } = useCancellableTask();
  const [failure, setFailure] = useState<FileFailure | null>(null);
  const { form, createSubmitHandler } = useValidatedForm(
    newPassphraseSchema,
    { passphrase: '', confirmation: '' },
    ['passphrase', 'confirmation'],
  );
  const { discardDialog, markSaved } = useDiscardGuard(form, { isSubmitting: isRunning });

  async function deliverFile(delivery: Delivery, file: OutgoingFile) {
    const result = await files[delivery](file);
    if (result === 'denied' || result === 'failed') setFailure(result);
    if (result === 'saved' || result === 'closed') markSaved();
    if (result === 'saved') {
      showToast('success', t('transfer.saved'));
      navigation.goBack();
    }
  }

  async function encryptAndDeliverFile(delivery: Delivery, passphrase: string) {
    Keyboard.dismiss();
    const file = await runTask(() => transfer.encryptStrategy(strategyId, passphrase));
    if (file) await deliverFile(delivery, file);
  }

  const handleExport = useAction(async (delivery: Delivery) => {
    setFailure(null);
    if (strategy?.locked) await deliverFile(delivery, await transfer.readOriginalFile(strategyId));
    else await createSubmitHandler(({ passphrase }) => encryptAndDeliverFile(delivery, passphrase))();
  });

  if (!strategy) return null;
  return (
    <FormScreen>
      <ScreenHeader title={t('transfer.exportTitle')} onClose={navigation.goBack} />
      <FormScroll>
        {strategy.locked ? (
          <RowCard
            icon="lock-closed"
            tone="accent"
            title={strategy.name}
            subtitle={t('strategies.rulesHidden')}
          >
            <Notice icon="key" text={t('transfer.originalPassphrase')} />
          </RowCard>
        ) : (
          <RowCard
            icon="lock-closed"
            tone="accent"
            title={strategy.name}
            subtitle={t('transfer.exportInstruction')}
          >
            <PassphraseField
              form={form}
              name="passphrase"
              nextName="confirmation"
              dependentNames={['confirmation']}
              label={t('transfer.passphrase')}
              hint={t('transfer.passphraseHint')}
              readOnly={isRunning}
            />
            <PassphraseField
              form={form}
              name="confirmation"
              label={t('transfer.confirmation')}
              readOnly={isRunning}
            />
          </RowCard>
        )}
        <RowCard icon="eye-off" title={t('transfer.secrecyTitle')} subtitle={t('transfer.secrecyDetail')} />
        <RowCard icon="archive" title={t('transfer.backupTitle')} subtitle={t('transfer.backupDetail')} />
      </FormScroll>
      <FormFooter>
        {failure && <ErrorNotice text={t(`transfer.exportFailures.${failure}`)} />}
        {isRunning ? (
          <WaitIndicator label={t('transfer.locking')} onCancel={cancelTask} />
        ) : (
          <Columns>
            <Button
              variant="outline"
              icon="folder-outline"
              label={t('common.save')}
              onPress={() => handleExport('saveFile')}
            />
            <Button
              icon="share-outline"
              label={t('transfer.share')}
              onPress={() => handleExport('shareFile')}
            />
          </Columns>
        )}
      </FormFooter>
      {discardDialog}
    </FormScreen>
  );
}
