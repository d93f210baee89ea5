import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Screen } from '../../components/layout/Screen';
import { HeaderIconButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import type { Run } from '../../storage/records/runRecords';
import { useDeletion } from '../hooks/useDeletion';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { getRunTitle } from './describeRun';

interface RunFrameProps {
  title: string;
  /** The run that the header's Delete removes. Without it, there is no Delete. */
  deletableRun?: Run;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The frame of a report or a comparison, with the disclaimer that always shows. */
export function RunFrame({ title, deletableRun, headerAction, children }: RunFrameProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { requestDeletion, deletionDialog } = useDeletion('runs', navigation.goBack);
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack}>
        {headerAction}
        {deletableRun && (
          <HeaderIconButton
            icon="trash-outline"
            label={t('reports.delete')}
            onPress={() => requestDeletion({ id: deletableRun.id, name: getRunTitle(deletableRun) })}
          />
        )}
      </ScreenHeader>
      <Banner text={t('reports.disclaimer')} />
      {children}
      {deletionDialog}
    </Screen>
  );
}
