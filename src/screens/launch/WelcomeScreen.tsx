import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '../../components/art/AppMark';
import { FloatingView } from '../../components/art/FloatingView';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FadeUp } from '../../components/common/FadeUp';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Field } from '../../components/forms/Field';
import { Screen, ScreenFooter } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenContent';
import { Surface } from '../../components/layout/Surface';
import { useIsCompact } from '../../components/layout/useIsCompact';
import { useStores } from '../../context/AppContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { useAction } from '../hooks/useAction';

const POINTS = [
  { name: 'learning', icon: 'school' },
  { name: 'notAdvice', icon: 'analytics' },
  { name: 'trial', icon: 'time' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { access } = useStores();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const [ageAnswer, setAgeAnswer] = useState<'unanswered' | 'required' | 'adult'>('unanswered');

  const handleContinue = useAction(async () => {
    if (ageAnswer === 'adult') await access.acceptNotice();
    else setAgeAnswer('required');
  });

  return (
    <Screen>
      <Surface
        shape="topPanel"
        contentStyle={[
          styles.panel,
          { paddingTop: insets.top + SPACING.large, minHeight: height * (isCompact ? 0.34 : 0.5) },
        ]}
      >
        <FloatingView>
          <AppMark width={isCompact ? 120 : 230} />
        </FloatingView>
        <View>
          <AppText variant="display" color="onSurface" role="heading" align="center" isFixed>
            {t('app.name')}
          </AppText>
          <AppText variant={isCompact ? 'small' : 'body'} color="onSurface" align="center" isFixed>
            {t('app.tagline')}
          </AppText>
        </View>
      </Surface>
      <ScreenScroll>
        {POINTS.map(({ name, icon }, index) => (
          <FadeUp key={name} index={index}>
            <ListRow
              leading={<IconTile name={icon} />}
              title={t(`welcome.${name}.title`)}
              subtitle={t(`welcome.${name}.detail`)}
              style={{ padding: isCompact ? 0 : SPACING.small }}
            />
          </FadeUp>
        ))}
      </ScreenScroll>
      <ScreenFooter>
        <Field error={ageAnswer === 'required' ? t('welcome.adultRequired') : undefined}>
          <ChoiceRow
            role="checkbox"
            title={t('welcome.adult')}
            isChecked={ageAnswer === 'adult'}
            onPress={() => setAgeAnswer(ageAnswer === 'adult' ? 'unanswered' : 'adult')}
            style={styles.checkbox}
          />
        </Field>
        <Button label={t('welcome.continue')} onPress={handleContinue} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center' },
  checkbox: { minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
