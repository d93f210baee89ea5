import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StakeBars } from '../../../components/charts/StakeBars';
import { Notice } from '../../../components/common/Notice';
import { TintedFigure } from '../../../components/common/TintedFigure';
import { playStreak } from '../../../engine/streaks';
import { formatSignedMoney } from '../../../utils/formatNumbers';
import { parseStakingRules, type StrategyForm } from './strategyDraft';

const BAR_COUNT = 7;

/** The longest losing streak that the preview follows to find a stop. */
const MAX_LOSS_COUNT = 200;

/** The stakes of the draft through a losing and a winning streak. */
export function StakePreview({ form }: { form: StrategyForm }) {
  const { t } = useTranslation();
  const rules = useWatch({ control: form.control, compute: parseStakingRules });
  if (rules === null) return <Notice tone="neutral" icon="bar-chart" text={t('editor.preview.incomplete')} />;

  const losing = playStreak(rules, { lossCount: MAX_LOSS_COUNT });
  const winning = playStreak({ ...rules, betTie: false }, { winCount: BAR_COUNT });
  const losingEnd = losing.stop === 'bankrupt' || losing.stop === 'stop_loss' ? losing.stop : 'covered';

  return (
    <>
      <TintedFigure caption={t(`editor.preview.${losingEnd}`, { count: losing.stakes.length })}>
        <StakeBars
          stakes={losing.stakes.slice(0, BAR_COUNT)}
          slotCount={BAR_COUNT}
          highlightIndex={losing.stakes.length - 1}
        />
      </TintedFigure>
      <TintedFigure
        caption={t('editor.preview.wins', {
          costs: t(rules.betTie ? 'editor.preview.commissionAndTie' : 'editor.preview.commission'),
          count: winning.stakes.length,
          net: formatSignedMoney(winning.net),
        })}
      >
        <StakeBars stakes={winning.stakes} slotCount={BAR_COUNT} />
      </TintedFigure>
    </>
  );
}
