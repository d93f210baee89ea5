import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Field } from '../../../components/forms/Field';
import { buildOptions } from '../../../components/forms/Option';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { useMeasuredSize } from '../../../components/layout/useMeasuredSize';
import { Road } from '../../../components/roads/Road';
import { LESSON_ROAD_LETTERS } from '../../../data/lessons';
import type { RoadName } from '../../../engine/roads';
import { decodeOutcomes } from '../../../utils/parseOutcomes';
import { StepButtons } from '../StepButtons';
import { describeRoadStep, type ExplainedRoad } from './describeRoadStep';

const SHOE_OUTCOMES = decodeOutcomes(LESSON_ROAD_LETTERS);
const CELL_SIZE = 20;

interface RoadBuilderFigureProps {
  sourceRoad: RoadName;
  targetRoads: readonly ExplainedRoad[];
}

/** Builds one of `targetRoads` hand by hand, under the road that it is read from. */
export function RoadBuilderFigure({ sourceRoad, targetRoads }: RoadBuilderFigureProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredSize();
  const [targetRoad, setTargetRoad] = useState(targetRoads[0]);
  const [handIndex, setHandIndex] = useState(0);
  const outcomes = SHOE_OUTCOMES.slice(0, handIndex + 1);
  const caption = t('lessons.roadSteps.caption', {
    number: handIndex + 1,
    outcome: t(`game.outcomes.${SHOE_OUTCOMES[handIndex]}`),
    explanation: describeRoadStep(t, targetRoad, outcomes),
  });

  return (
    <Card>
      {targetRoads.length > 1 && (
        <SegmentedControl
          label={t('roads.title')}
          options={buildOptions(targetRoads, (road) => t(`roads.names.${road}`))}
          value={targetRoad}
          onChange={setTargetRoad}
        />
      )}
      {[sourceRoad, targetRoad].map((road) => (
        <Field key={road} label={t(`roads.names.${road}`)}>
          <View onLayout={onLayout}>
            <Road road={road} outcomes={outcomes} width={width} maxCellSize={CELL_SIZE} />
          </View>
        </Field>
      ))}
      <StepButtons stepIndex={handIndex} lastStepIndex={SHOE_OUTCOMES.length - 1} onChange={setHandIndex} />
      <Notice role="status" text={caption} />
    </Card>
  );
}
