import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import type { StakingRule } from '../../engine/types';
import type { Strategy } from '../../stores/strategies/strategy';

const ICONS: Record<StakingRule, IconName> = {
  flat: 'remove',
  martingale: 'trending-up',
  reverse_martingale: 'swap-vertical',
  sequence: 'list',
  fibonacci: 'cellular',
  dalembert: 'chevron-expand',
  labouchere: 'cut',
  oscars_grind: 'sync',
  step_table: 'footsteps',
};

export function StrategyIcon({ strategy }: { strategy: Strategy }) {
  const { t } = useTranslation();
  if (!strategy.locked) return <IconTile name={ICONS[strategy.rules.stakingRule]} />;
  return (
    <View accessible role="img" aria-label={t('strategies.locked')}>
      <IconTile name="lock-closed" tone="accent" />
    </View>
  );
}
