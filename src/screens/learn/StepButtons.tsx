import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Columns } from '../../components/layout/Columns';
import { RADII } from '../../styles/theme';

interface StepButtonsProps {
  stepIndex: number;
  lastStepIndex: number;
  onChange: (stepIndex: number) => void;
}

export function StepButtons({ stepIndex, lastStepIndex, onChange }: StepButtonsProps) {
  const { t } = useTranslation();
  const isAtEnd = stepIndex === lastStepIndex;
  return (
    <Columns>
      <Button
        isSmall
        variant="outline"
        label={t('learn.previousStep')}
        disabled={stepIndex === 0}
        onPress={() => onChange(stepIndex - 1)}
        style={{ borderRadius: RADII.full }}
      />
      <Button
        isSmall
        variant="accent"
        label={t(isAtEnd ? 'learn.restart' : 'learn.nextStep')}
        onPress={() => onChange(isAtEnd ? 0 : stepIndex + 1)}
      />
    </Columns>
  );
}
