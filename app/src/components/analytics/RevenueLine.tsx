import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { palette, typeScale } from '@/constants/theme';

// The chart library is large, so this file is reached only through the import() in RevenueCard.

const AXIS_WIDTH = 46;
const EDGE = 6;
const MOST_DOTS = 31;

interface RevenueLineProps {
  values: number[];
  axis: { top: number; labels: string[] };
  width: number;
  height: number;
}

export function RevenueLine({ values, axis, width, height }: RevenueLineProps): ReactElement {
  // The axis has a fixed width, and would cut larger labels short.
  const fontSize = typeScale.meta.fontSize / useWindowDimensions().fontScale;
  const plot = width - AXIS_WIDTH;
  return (
    <LineChart
      areaChart
      disableScroll
      // It runs its entry animations' timers even when it shows none.
      animationDuration={0}
      animateTogether
      data={values.map((value) => ({ value, hideDataPoint: value === 0 || values.length > MOST_DOTS }))}
      width={plot - EDGE}
      height={height}
      initialSpacing={EDGE}
      endSpacing={0}
      spacing={(plot - 3 * EDGE) / (values.length - 1)}
      maxValue={axis.top}
      noOfSections={axis.labels.length - 1}
      yAxisLabelTexts={axis.labels}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisTextStyle={{ fontFamily: typeScale.meta.fontFamily, fontSize, color: palette.inkMuted }}
      yAxisThickness={0}
      xAxisColor={palette.fieldEdge}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={palette.hairline}
      color={palette.accent}
      thickness={2}
      dataPointsColor={palette.accent}
      startFillColor={palette.accent}
      endFillColor={palette.accent}
      startOpacity={0.25}
      endOpacity={0.02}
    />
  );
}
