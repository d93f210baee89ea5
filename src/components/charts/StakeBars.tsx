import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { useTheme } from '../../styles/useTheme';
import { formatNumber } from '../../utils/formatNumbers';
import { SvgLabel } from '../art/SvgLabel';
import { ChartCanvas } from './ChartCanvas';

const LABEL_HEIGHT = 18;
const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;
const BAR_GAP = 6;
const LABEL_SIZE = 12;

/** The width of a digit as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

interface StakeBarsProps {
  stakes: number[];
  /** The number of bars that fill the width. */
  slotCount: number;
  /** Bars from this index on are amber. */
  highlightIndex?: number;
}

/** Consecutive stakes as labelled columns. */
export function StakeBars({ stakes, slotCount, highlightIndex = Infinity }: StakeBarsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const largestStake = Math.max(...stakes);
  // Equal stakes are drawn at a quarter of the height, so that they do not look like the top of a
  // progression.
  const fullHeightStake = Math.max(largestStake, 4 * Math.min(...stakes));
  const height = LABEL_HEIGHT + (largestStake / fullHeightStake) * MAX_BAR_HEIGHT;

  function renderBars(width: number) {
    const slotWidth = (width + BAR_GAP) / slotCount;
    const barWidth = slotWidth - BAR_GAP;
    const labelSize = Math.min(
      LABEL_SIZE,
      barWidth / (formatNumber(largestStake).length * DIGIT_WIDTH_RATIO),
    );
    return stakes.map((stake, index) => {
      const barHeight = Math.max((stake / fullHeightStake) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
      const fill = index >= highlightIndex ? colors.accent : colors.primaryText;
      return (
        <Fragment key={index}>
          <Rect
            x={index * slotWidth}
            y={height - barHeight}
            width={barWidth}
            height={barHeight}
            rx={3}
            fill={fill}
          />
          <SvgLabel
            x={index * slotWidth + barWidth / 2}
            y={height - barHeight - LABEL_HEIGHT / 2}
            size={labelSize}
            weight={700}
            color="text"
          >
            {formatNumber(stake)}
          </SvgLabel>
        </Fragment>
      );
    });
  }

  const summary = t('charts.stakes', { stakes: stakes.map(formatNumber).join('; ') });
  return <ChartCanvas height={height} summary={summary} renderChart={renderBars} />;
}
