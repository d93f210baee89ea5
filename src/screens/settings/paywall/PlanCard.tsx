import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { RowCard } from '../../../components/common/RowCard';
import { type Plan, type Product, PRODUCT_IDS } from '../../../services/billing/BillingService';

const PLAN_ICONS = { monthly: 'calendar-clear', yearly: 'calendar' } as const;

interface PlanCardProps {
  plan: Plan;
  /** Null while loading. A plan without a product shows no price and can still be tapped. */
  products: Product[] | null;
  disabled: boolean;
  onPurchase: () => void;
}

export function PlanCard({ plan, products, disabled, onPurchase }: PlanCardProps) {
  const { t } = useTranslation();
  const name = t(`paywall.plans.${plan}.name`);
  const label =
    products?.find(({ productId }) => productId === PRODUCT_IDS[plan])?.price ?? t('paywall.subscribe');
  return (
    <RowCard
      icon={PLAN_ICONS[plan]}
      title={name}
      subtitle={t(`paywall.plans.${plan}.period`)}
      trailing={
        <Button
          label={products === null ? '' : label}
          aria-label={`${name}, ${label}`}
          isBusy={products === null}
          disabled={disabled}
          onPress={onPurchase}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 100, maxWidth: '45%', gap: 0 } });
