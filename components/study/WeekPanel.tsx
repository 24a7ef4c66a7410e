import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { ThemedText } from '@/components/ui/ThemedText';
import { CORNER, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { ProgressSummary } from '@/lib/statistics/progressReport';
import { formatCount } from '@/lib/text/numbers';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function WeekPanel({
  studiedWeekdays,
  streakDayCount,
}: Pick<ProgressSummary, 'studiedWeekdays' | 'streakDayCount'>): ReactNode {
  const styles = useStyles();
  const todayIndex = studiedWeekdays.length - 1;
  const studiedNames = WEEKDAY_NAMES.filter((_, index) => studiedWeekdays[index]);
  const streak = formatCount(streakDayCount, 'day');
  return (
    <Panel isPadded>
      <PanelHeading
        title="This week"
        trailing={
          <View accessible aria-label={`Streak: ${streak}`} style={styles.streak}>
            <Icon
              glyph={Flame}
              size="small"
              color={streakDayCount > 0 ? 'orange' : 'textSecondary'}
            />
            <ThemedText variant="bodyEmphasis">{streak}</ThemedText>
          </View>
        }
      />
      <View
        accessible
        aria-label={`Days studied: ${studiedNames.join(', ') || 'none'}`}
        style={styles.week}
      >
        {WEEKDAY_NAMES.map((name, index) => (
          <View key={name} style={styles.day}>
            <ThemedText
              variant={index === todayIndex ? 'captionEmphasis' : 'caption'}
              color={index === todayIndex ? 'accent' : 'textSecondary'}
            >
              {name.charAt(0)}
            </ThemedText>
            <View
              style={[
                styles.tile,
                index === todayIndex && styles.todayTile,
                studiedWeekdays[index] && styles.studiedTile,
              ]}
            >
              {studiedWeekdays[index] && <Icon glyph={Check} size="small" color="textOnAccent" />}
            </View>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStylesHook((colors) => ({
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACE.xs },
  tile: {
    width: 36,
    height: 36,
    borderRadius: CORNER.button,
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayTile: { backgroundColor: colors.surface, borderWidth: 2, borderColor: colors.accent },
  studiedTile: { backgroundColor: colors.accent },
}));
