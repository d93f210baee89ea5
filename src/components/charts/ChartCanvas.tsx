import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useMeasuredSize } from '../layout/useMeasuredSize';

interface ChartCanvasProps {
  height: number;
  /** Read by screen readers in place of the drawing. */
  summary: string;
  renderChart: (width: number) => ReactNode;
}

/** An SVG that is as wide as its parent. */
export function ChartCanvas({ height, summary, renderChart }: ChartCanvasProps) {
  const { width, onLayout } = useMeasuredSize();
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {renderChart(width)}
        </Svg>
      )}
    </View>
  );
}
