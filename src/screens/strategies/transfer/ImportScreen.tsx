import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorNotice } from '../../../components/common/Notice';
import { FormScreen } from '../../../components/layout/FormScreen';
import { ScreenScroll } from '../../../components/layout/ScreenContent';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useStores } from '../../../context/AppContext';
import type { RootScreenProps } from '../../../navigation/types';
import type { ChooseFailure, ChosenFile } from '../../../stores/strategies/strategyTransfer';
import { useAction } from '../../hooks/useAction';
import { UnlockForm } from './UnlockForm';

type ImportStep = { name: 'choose'; failure: ChooseFailure | null } | { name: 'unlock'; file: ChosenFile };

export function ImportScreen({ navigation }: RootScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { transfer } = useStores();
  const [step, setStep] = useState<ImportStep>({ name: 'choose', failure: null });

  const handleChooseFile = useAction(async () => {
    const result = await transfer.chooseFile();
    if (result.kind === 'chosen') setStep({ name: 'unlock', file: result.file });
    else if (result.kind !== 'cancelled') setStep({ name: 'choose', failure: result.kind });
  });

  return (
    <FormScreen>
      <ScreenHeader title={t('transfer.importTitle')} onClose={navigation.goBack} />
      {step.name === 'unlock' ? (
        <UnlockForm
          key={step.file.originHash}
          file={step.file}
          onChooseAnother={handleChooseFile}
          onInvalidFile={() => setStep({ name: 'choose', failure: 'invalid_file' })}
        />
      ) : (
        <ScreenScroll>
          {step.failure && <ErrorNotice text={t(`transfer.importFailures.${step.failure}`)} />}
          <EmptyState
            icon="lock-closed"
            title={t('transfer.chooseTitle')}
            message={t('transfer.chooseMessage')}
            actionLabel={t('transfer.chooseFile')}
            onAction={handleChooseFile}
          />
        </ScreenScroll>
      )}
    </FormScreen>
  );
}
