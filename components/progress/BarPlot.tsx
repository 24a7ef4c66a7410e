import type { ReactNode } from 'react';
import Svg, { G, Line, Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { INACTIVE_OPACITY } from '@/constants/motion';
import { useColors } from '@/contexts/ThemeContext';
import { sumValues } from '@/lib/math/sumValues';

export const PLOT_HEIGHT = 120;
/** The part of each column that its bar fills. */
const BAR_WIDTH_RATIO = 0.72;
const GRID_LINE_POSITIONS = [0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5];

export interface Bar {
  /** The bar's date and value in words. */
  description: string;
  /** Stacked from the bottom. */
  segments: { value: number; color: ColorName }[];
}

interface BarPlotProps {
  bars: Bar[];
  axisMaximum: number;
  selectedIndex: number | null;
}

export function getBarTotal({ segments }: Pick<Bar, 'segments'>): number {
  return sumValues(segments.map((segment) => segment.value));
}

export function BarPlot({ bars, axisMaximum, selectedIndex }: BarPlotProps): ReactNode {
  const colors = useColors();
  const columnPercentage = 100 / bars.length;
  const convertToHeight = (value: number): number => (value / axisMaximum) * PLOT_HEIGHT;

  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {GRID_LINE_POSITIONS.map((y) => (
        <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.border} />
      ))}
      {bars.map(({ segments }, barIndex) => (
        <G
          key={barIndex}
          opacity={selectedIndex === null || selectedIndex === barIndex ? 1 : INACTIVE_OPACITY}
        >
          {segments.map(({ value, color }, segmentIndex) => (
            <Rect
              key={color}
              x={`${(barIndex + (1 - BAR_WIDTH_RATIO) / 2) * columnPercentage}%`}
              y={
                PLOT_HEIGHT -
                convertToHeight(getBarTotal({ segments: segments.slice(0, segmentIndex + 1) }))
              }
              width={`${BAR_WIDTH_RATIO * columnPercentage}%`}
              height={convertToHeight(value)}
              rx={2}
              fill={colors[color]}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
}
