import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ErrorNotice, Notice } from '../../../components/common/Notice';
import { RowCard } from '../../../components/common/RowCard';
import { WaitIndicator } from '../../../components/common/WaitIndicator';
import { Columns } from '../../../components/layout/Columns';
import { Screen, ScreenFooter } from '../../../components/layout/Screen';
import { ScreenScroll } from '../../../components/layout/ScreenContent';
import { useIsCompact } from '../../../components/layout/useIsCompact';
import { useServices, useStores } from '../../../context/AppContext';
import { useAccessStatus } from '../../../context/useAccessStatus';
import type { RootScreenProps } from '../../../navigation/types';
import { PLANS } from '../../../services/billing/BillingService';
import { isEntitled, isSubscriber } from '../../../stores/access/entitlement';
import { SPACING } from '../../../styles/theme';
import { useAccessDescription } from '../useAccessDescription';
import { PaywallHeader } from './PaywallHeader';
import { PlanCard } from './PlanCard';
import { type BillingMessage, useBillingCall } from './useBillingCall';
import { usePendingAction } from './usePendingAction';
import { useProducts } from './useProducts';

const BENEFITS = ['strategies', 'simulations', 'reports', 'sharing'] as const;
const LEGAL_DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { access } = useStores();
  const status = useAccessStatus();
  const description = useAccessDescription();
  const isCompact = useIsCompact();
  const products = useProducts();
  const { state, startCall, cancelWait } = useBillingCall();

  usePendingAction();
  useEffect(() => access.refreshInBackground(), [access]);

  function renderMessage(message: BillingMessage) {
    const text = t(`paywall.messages.${message}`);
    if (message === 'unavailable') return <ErrorNotice text={text} />;
    // Once a late or pending purchase has arrived, these messages no longer hold.
    return (
      !isSubscriber(status) && <Notice role="status" tone="accent" icon="information-circle" text={text} />
    );
  }

  return (
    <Screen>
      <PaywallHeader onClose={navigation.goBack} />
      <ScreenScroll>
        <View style={styles.benefits}>
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Icon name="checkmark-circle" color="primaryText" size={22} />
              <AppText variant={isCompact ? 'small' : 'body'} style={styles.benefitText}>
                {t(`paywall.benefits.${benefit}`)}
              </AppText>
            </View>
          ))}
        </View>
        {!isSubscriber(status) &&
          PLANS.map((plan) => (
            <PlanCard
              key={plan}
              plan={plan}
              products={products}
              disabled={state === 'waiting'}
              onPurchase={() => startCall(() => access.purchasePlan(plan))}
            />
          ))}
        {isEntitled(status) && <RowCard {...description} />}
        <Notice icon="school" text={t('access.staysFree')} />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('paywall.renewal')}
        </AppText>
        <View style={styles.links}>
          {LEGAL_DOCUMENT_IDS.map((documentId) => (
            <Button
              key={documentId}
              isSmall
              variant="plain"
              label={t(`documents.list.${documentId}.title`)}
              onPress={() => navigation.navigate('Document', { documentId })}
            />
          ))}
        </View>
      </ScreenScroll>
      <ScreenFooter>
        {state === 'waiting' ? (
          <WaitIndicator label={t('paywall.waiting')} onCancel={cancelWait} />
        ) : (
          <>
            {state !== 'idle' && renderMessage(state)}
            <Columns>
              <Button
                variant="outline"
                label={t('paywall.restore')}
                onPress={() => startCall(access.restorePurchases)}
              />
              <Button
                variant="outline"
                label={t('paywall.manage')}
                onPress={() => startCall(() => billing.openManage())}
              />
            </Columns>
          </>
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.small, padding: SPACING.tiny },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  benefitText: { flex: 1 },
  links: { flexDirection: 'row', justifyContent: 'center', marginTop: -SPACING.medium },
});
