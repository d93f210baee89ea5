import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { SectionHeading } from '../../components/common/SectionHeading';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { Screen, ScreenFooter } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useServices, useStores } from '../../context/AppContext';
import { useStoredValue } from '../../context/useStoredValue';
import { LESSONS } from '../../data/lessons';
import { findDecidingCase } from '../../engine/ruleCases';
import { getTableState } from '../../engine/shoe';
import type { RootScreenProps } from '../../navigation/types';
import { SPACING } from '../../styles/theme';
import { useAction } from '../hooks/useAction';
import { CollapsedDrawingTable } from './figures/DrawingTable';
import { LessonFigure } from './figures/LessonFigure';
import { calculateLessonValues } from './lessonValues';
import { WorkedHand } from './WorkedHand';

export function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>) {
  const { lessonId } = route.params;
  const { t } = useTranslation();
  const { clock } = useServices();
  const { lessonProgress } = useStores();
  const progress = useStoredValue(lessonProgress).value;

  const { sections, workedHand } = LESSONS[lessonId];
  const isRead = progress[lessonId] !== undefined;
  const values = calculateLessonValues();
  const decidingCase = findDecidingCase(getTableState(workedHand).hand);
  const teachesTable = sections.some(({ figure }) => figure === 'drawingTable');

  const handleFinish = useAction(async () => {
    if (!isRead) await lessonProgress.saveValue({ ...progress, [lessonId]: clock.getTime() });
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title={t(`lessons.list.${lessonId}.title`)} onBack={navigation.goBack} />
      <ScreenScroll>
        {sections.map(({ textKey, figure }) => (
          <View key={textKey} style={styles.section}>
            <SectionHeading title={t(`lessons.sections.${textKey}.title`)} />
            {t(`lessons.sections.${textKey}.text`, values)
              .split('\n\n')
              .map((paragraph) => (
                <AppText key={paragraph} boldColor="primaryText">
                  {paragraph}
                </AppText>
              ))}
            {figure && <LessonFigure name={figure} decidingCase={decidingCase} />}
          </View>
        ))}
        <DeferredContent>
          <WorkedHand cards={workedHand} introduction={t(`lessons.list.${lessonId}.hand`, values)} />
          {!teachesTable && <CollapsedDrawingTable decidingCase={decidingCase} />}
        </DeferredContent>
      </ScreenScroll>
      <ScreenFooter>
        <Button
          icon="checkmark"
          variant={isRead ? 'outline' : 'primary'}
          label={t(isRead ? 'common.done' : 'learn.markRead')}
          onPress={handleFinish}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.medium, marginBottom: SPACING.medium } });
