import { useTranslation } from 'react-i18next';

import { buildOptions, type ValueProps } from '../../../components/forms/Option';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { PLAYBACK_SPEEDS } from './usePlayback';

const STEP_SIZES = ['hand', 'card'] as const;
export type StepSize = (typeof STEP_SIZES)[number];

export function StepSizeSelector(props: ValueProps<StepSize>) {
  const { t } = useTranslation();
  const options = buildOptions(STEP_SIZES, (size) => t(`replay.stepSizes.${size}`));
  return <SegmentedControl label={t('replay.stepSize')} options={options} {...props} />;
}

export function SpeedSelector(props: ValueProps<number>) {
  const { t } = useTranslation();
  const options = buildOptions(PLAYBACK_SPEEDS, (speed) => `${speed}×`);
  return <SegmentedControl label={t('replay.speed')} options={options} {...props} />;
}
