import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { type LessonId, LESSONS } from '../../data/lessons';
import { createThemedStyles } from '../../styles/useTheme';

interface LessonRowProps {
  lessonId: LessonId;
  isRead: boolean;
  /** Whether this is the first unread lesson. */
  isNext: boolean;
  onPress: () => void;
}

export function LessonRow({ lessonId, isRead, isNext, onPress }: LessonRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const readMark = (
    <View accessible role="img" aria-label={t('learn.read')}>
      <Icon name="checkmark-circle" color="successText" size={26} />
    </View>
  );
  return (
    <ListCard style={isNext && styles.nextCard}>
      <ListRow
        leading={<IconTile name={LESSONS[lessonId].icon} tone={isRead ? 'success' : 'accent'} />}
        title={t(`lessons.list.${lessonId}.title`)}
        subtitle={t(`lessons.list.${lessonId}.subtitle`)}
        trailing={isRead ? readMark : undefined}
        onPress={onPress}
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  nextCard: { boxShadow: `0px 0px 0px 2px ${colors.accent}` },
}));
