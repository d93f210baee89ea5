import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Outcome } from '../../engine/types';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { ValueProps } from '../forms/Option';
import { SegmentedControl } from '../forms/SegmentedControl';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { calculateCellSize, choosePages, type RoadPage, type RoadRow } from './panelLayout';
import { Road } from './Road';

interface PageSelectorProps extends ValueProps<RoadPage['name']> {
  pages: RoadPage[];
}

const PageSelector = memo(function PageSelector({ pages, ...valueProps }: PageSelectorProps) {
  const { t } = useTranslation();
  const options = pages.map(({ name }) => ({ value: name, label: t(`roads.pages.${name}`) }));
  return <SegmentedControl label={t('roads.title')} options={options} {...valueProps} />;
});

/** All five roads, sized to fill the height that the screen leaves. */
export function RoadsPanel({ outcomes, isAnimated }: { outcomes: readonly Outcome[]; isAnimated: boolean }) {
  const { t } = useTranslation();
  const { width, height, onLayout } = useMeasuredSize();
  const [pageName, setPageName] = useState<RoadPage['name']>('main');

  const pages = choosePages(height);
  const page = pages.find(({ name }) => name === pageName) ?? pages[0];
  const cellSize = calculateCellSize(page, width, height);

  function renderRow({ roads, scale, hasCaptions }: RoadRow) {
    const roadWidth = (width - (roads.length - 1) * SPACING.small) / roads.length;
    return (
      <View key={roads[0]} style={styles.row}>
        {roads.map((road) => (
          <View key={road} style={styles.road}>
            {hasCaptions && width > 0 && (
              <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
                {t(`roads.names.${road}`)}
              </AppText>
            )}
            <Road
              road={road}
              outcomes={outcomes}
              width={roadWidth}
              maxCellSize={cellSize * scale}
              isAnimated={isAnimated}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <PageSelector pages={pages} value={page.name} onChange={setPageName} />
      <View onLayout={onLayout} style={styles.roads}>
        {page.rows.map(renderRow)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.small, padding: SPACING.small },
  roads: { flex: 1, justifyContent: 'space-evenly', gap: SPACING.small, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: SPACING.small },
  road: { flex: 1 },
});
