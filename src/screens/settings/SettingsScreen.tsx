import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { RowCard } from '../../components/common/RowCard';
import { showToast } from '../../components/common/ToastHost';
import { buildOptions } from '../../components/forms/Option';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStores } from '../../context/AppContext';
import { DOCUMENT_IDS, DOCUMENTS } from '../../data/documents';
import { LANGUAGE_SETTINGS } from '../../i18n/languages';
import { useAction } from '../hooks/useAction';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { AccessCard } from './AccessCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const stores = useStores();
  const language = useStore(stores.language, (state) => state.value);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const handleChangeLanguage = useAction(stores.language.saveValue);

  const handleDeleteAll = useAction(async () => {
    try {
      await stores.deleteAllData();
      showToast('success', t('settings.deleted'));
    } finally {
      // Other tabs may be showing a strategy or report that no longer exists.
      navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'SettingsTab' } }] });
    }
  });

  return (
    <Screen>
      <ScreenHeader title={t('tabs.settings')} />
      <ScreenScroll>
        <AccessCard onOpenPaywall={() => navigation.navigate('Paywall')} />
        <RowCard
          icon="language"
          title={t('settings.language')}
          subtitle={t('settings.languageInOtherLanguage')}
        >
          <SegmentedControl
            label={t('settings.language')}
            options={buildOptions(LANGUAGE_SETTINGS, (setting) => t(`settings.languages.${setting}`))}
            value={language}
            onChange={handleChangeLanguage}
          />
        </RowCard>
        <ListCard>
          {DOCUMENT_IDS.map((documentId) => (
            <ListRow
              key={documentId}
              leading={<IconTile name={DOCUMENTS[documentId].icon} />}
              title={t(`documents.list.${documentId}.title`)}
              subtitle={t(`documents.list.${documentId}.subtitle`)}
              onPress={() => navigation.navigate('Document', { documentId })}
            />
          ))}
        </ListCard>
        <Button
          variant="danger"
          icon="trash"
          label={t('settings.deleteAll')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
        <AppText variant="caption" color="secondaryText" align="center">
          {[t('app.name'), Constants.expoConfig?.version].join(' ')}
        </AppText>
      </ScreenScroll>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('settings.deleteTitle')}
          message={t('settings.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={handleDeleteAll}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
