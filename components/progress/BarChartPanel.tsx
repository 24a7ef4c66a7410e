import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { getAxisMaximum } from '@/lib/statistics/chartAxis';
import { formatInteger } from '@/lib/text/numbers';

import { BarPlot, getBarTotal, PLOT_HEIGHT, type Bar } from './BarPlot';

interface BarChartPanelProps {
  title: string;
  /** Shown beside the title while no bar is selected. */
  summary: string;
  bars: Bar[];
  /** Spread evenly below the bars, from the first bar to the last. */
  axisLabels: string[];
  legend?: ReactNode;
}

/** A bar chart whose heading shows a bar's value when it is tapped. */
export function BarChartPanel({
  title,
  summary,
  bars,
  axisLabels,
  legend,
}: BarChartPanelProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const totals = bars.map(getBarTotal);
  const highestTotal = Math.max(...totals);
  const axisMaximum = getAxisMaximum(highestTotal);

  return (
    <Panel isPadded>
      <PanelHeading
        title={title}
        trailing={selectedIndex === null ? summary : bars[selectedIndex]?.description}
      />
      <View
        accessible
        role="img"
        aria-label={`${title} chart. ${summary}. Highest: ${bars[totals.indexOf(highestTotal)]?.description}.`}
        style={styles.chart}
      >
        <View style={styles.valueAxis}>
          {[axisMaximum, axisMaximum / 2, 0].map((value) => (
            <AxisLabel key={value} text={formatInteger(value)} />
          ))}
        </View>
        <View style={styles.plotColumn}>
          <BarPlot bars={bars} axisMaximum={axisMaximum} selectedIndex={selectedIndex} />
          <View style={styles.timeAxis}>
            {axisLabels.map((label) => (
              <AxisLabel key={label} text={label} />
            ))}
          </View>
          <View style={[StyleSheet.absoluteFill, styles.touchAreas]}>
            {bars.map((bar, index) => (
              <Pressable
                key={index}
                aria-label={bar.description}
                onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
                style={styles.touchArea}
              />
            ))}
          </View>
        </View>
      </View>
      {legend}
    </Panel>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <ThemedText variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.sm },
  // Each label is centered on its grid line.
  valueAxis: {
    height: PLOT_HEIGHT + TEXT_STYLES.small.lineHeight,
    marginTop: -TEXT_STYLES.small.lineHeight / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1, gap: SPACE.xs },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  touchAreas: { flexDirection: 'row' },
  touchArea: { flex: 1 },
});
