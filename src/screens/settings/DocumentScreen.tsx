import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DOCUMENTS } from '../../data/documents';
import type { RootScreenProps } from '../../navigation/types';
import { SPACING } from '../../styles/theme';

export function DocumentScreen({ navigation, route }: RootScreenProps<'Document'>) {
  const { documentId } = route.params;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t(`documents.list.${documentId}.title`)} onBack={navigation.goBack} />
      <ScreenScroll>
        {DOCUMENTS[documentId].sections.map((section) => (
          <Card key={section} title={t(`documents.sections.${section}.title`)} style={{ gap: SPACING.tiny }}>
            <AppText variant="small" color="secondaryText">
              {t(`documents.sections.${section}.text`)}
            </AppText>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
