import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DERIVED_ROAD_NAMES, ROAD_ROW_COUNT, type RoadName } from '../../engine/roads';
import type { Outcome } from '../../engine/types';
import { SPACING } from '../../styles/theme';
import { TEXT_VARIANTS } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { buildOptions } from '../forms/Option';
import { SegmentedControl } from '../forms/SegmentedControl';
import { Columns } from '../layout/Columns';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { Road } from './Road';

interface Page {
  name: 'main' | 'bead' | 'big' | 'derived';
  wideRoads: RoadName[];
}

const REGULAR_PAGES: Page[] = [
  { name: 'main', wideRoads: ['bead', 'big'] },
  { name: 'derived', wideRoads: ['big'] },
];

/** Used when two stacked roads would have cells under `MIN_STACKED_CELL_SIZE`. */
const SHORT_PAGES: Page[] = [
  { name: 'bead', wideRoads: ['bead'] },
  { name: 'big', wideRoads: ['big'] },
  { name: 'derived', wideRoads: [] },
];

const MIN_STACKED_CELL_SIZE = 14;
const MIN_CELL_SIZE = 6;
const MAX_CELL_SIZE = 40;

/** The three derived roads share one row, and each shows at least this many columns. */
const MIN_DERIVED_COLUMN_COUNT = 8;

function calculateCellSize(height: number, roadCount: number): number {
  const size = Math.floor((height - (roadCount - 1) * SPACING.small) / (roadCount * ROAD_ROW_COUNT));
  return Math.min(Math.max(size, MIN_CELL_SIZE), MAX_CELL_SIZE);
}

/** All five roads, sized to fill the height that the screen leaves. */
export function RoadsPanel({ outcomes }: { outcomes: readonly Outcome[] }) {
  const { t } = useTranslation();
  const { width, height, onLayout } = useMeasuredSize();
  const [pageName, setPageName] = useState<Page['name']>('main');

  const isShort = height > 0 && calculateCellSize(height, 2) < MIN_STACKED_CELL_SIZE;
  const pages = isShort ? SHORT_PAGES : REGULAR_PAGES;
  const page = pages.find(({ name }) => name === pageName) ?? pages[0];
  const captionHeight = page.name === 'derived' ? TEXT_VARIANTS.caption.lineHeight : 0;
  const cellSize = calculateCellSize(height - captionHeight, isShort ? 1 : 2);
  const derivedColumnWidth = Math.floor(width / (DERIVED_ROAD_NAMES.length * MIN_DERIVED_COLUMN_COUNT));
  const derivedCellSize = Math.max(Math.min(cellSize, derivedColumnWidth), MIN_CELL_SIZE);
  const pageNames = pages.map(({ name }) => name);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('roads.title')}
        options={buildOptions(pageNames, (name) => t(`roads.pages.${name}`))}
        value={page.name}
        onChange={setPageName}
      />
      <View onLayout={onLayout} style={[styles.roads, height === 0 && styles.unmeasured]}>
        {page.wideRoads.map((road) => (
          <Road key={road} road={road} outcomes={outcomes} cellSize={cellSize} />
        ))}
        {page.name === 'derived' && (
          <Columns>
            {DERIVED_ROAD_NAMES.map((road) => (
              <View key={road}>
                <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
                  {t(`roads.names.${road}`)}
                </AppText>
                <Road road={road} outcomes={outcomes} cellSize={derivedCellSize} />
              </View>
            ))}
          </Columns>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.small, padding: SPACING.small },
  roads: { flex: 1, gap: SPACING.small, justifyContent: 'center', overflow: 'hidden' },
  unmeasured: { opacity: 0 },
});
