import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { FadeUp } from '../../components/common/FadeUp';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { ProgressBar } from '../../components/common/ProgressBar';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { useStores } from '../../context/AppContext';
import { useLaunchRecords } from '../../context/useLaunchRecords';
import { useStoredValue } from '../../context/useStoredValue';
import { LESSON_IDS } from '../../data/lessons';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { DrillBanner } from './DrillBanner';
import { LessonRow } from './LessonRow';

export function LearnHomeScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const progress = useStoredValue(useStores().lessonProgress);
  // This is the first screen after launch, so it reports the launch records that are unreadable.
  const launchRecords = useLaunchRecords();

  const unreadIds = LESSON_IDS.filter((lessonId) => progress.value[lessonId] === undefined);
  const readCount = LESSON_IDS.length - unreadIds.length;
  const progressLabel = t('learn.readCount', { readCount, lessonCount: LESSON_IDS.length });

  return (
    <Screen>
      {isFocused && <StatusBar style="auto" />}
      <View style={{ height: insets.top }} />
      <LoadBoundary sources={[progress, ...launchRecords.sources]}>
        <ScreenScroll>
          <View>
            <AppText variant="display" role="heading" isFixed>
              {t('learn.title')}
            </AppText>
            <AppText color="secondaryText">{t('learn.subtitle')}</AppText>
          </View>
          <DrillBanner onStart={() => navigation.navigate('Drill')} />
          <SectionHeading title={t('learn.lessons')} note={progressLabel}>
            <ProgressBar fraction={readCount / LESSON_IDS.length} label={progressLabel} height={6} />
          </SectionHeading>
          {LESSON_IDS.map((lessonId, index) => (
            <FadeUp key={lessonId} index={index}>
              <LessonRow
                lessonId={lessonId}
                isRead={!unreadIds.includes(lessonId)}
                isNext={lessonId === unreadIds[0]}
                onPress={() => navigation.navigate('Lesson', { lessonId })}
              />
            </FadeUp>
          ))}
        </ScreenScroll>
      </LoadBoundary>
    </Screen>
  );
}
