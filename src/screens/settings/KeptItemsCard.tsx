import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { useAccessStatus } from '../../context/useAccessStatus';
import { isEntitled } from '../../stores/access/entitlement';
import { useRootNavigation } from '../hooks/useRootNavigation';

/** The not-entitled state of a gated tab. It shows nothing while the user is entitled. */
export function KeptItemsCard({ kind, count }: { kind: 'strategies' | 'reports'; count: number }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useAccessStatus();

  if (isEntitled(status)) return null;
  return (
    <RowCard
      icon="time"
      tone="accent"
      title={t(`access.titles.${status}`)}
      subtitle={count === 0 ? t('access.subscriptionNeeded') : t(`access.kept.${kind}`, { count })}
    >
      <Button variant="outline" label={t('access.seePlans')} onPress={() => navigation.navigate('Paywall')} />
    </RowCard>
  );
}
