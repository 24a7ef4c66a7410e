import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppMark } from '@/components/ui/AppMark';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { formatPercentage } from '@/lib/text/numbers';

import type { Startup } from './useStartup';

const FAILURE_TEXTS = {
  contentFailed: {
    title: "Couldn't prepare words. Retry.",
    advice: 'Your progress is safe. Check that your device has some free storage.',
  },
  userDatabaseFailed: {
    title: "Couldn't open your progress.",
    advice:
      'Nothing was changed. Check that Deltos is up to date and that your device has some free storage.',
  },
};

export function StartupScreen({
  state,
  retryStartup,
  continueWithPreviousContent,
}: Startup): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="scrollableAxes"
      alwaysBounceVertical={false}
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      <AppMark />
      <View>
        <ThemedText role="heading" variant="largeTitle" align="center">
          Deltos
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          Every form of Greek, old and new
        </ThemedText>
      </View>

      {state.phase === 'installing' && (
        <View style={styles.status}>
          <ProgressBar fraction={state.fraction} label="Preparing words" />
          <ThemedText variant="caption" color="textSecondary" align="center">
            Preparing words… {formatPercentage(state.fraction)}
          </ThemedText>
        </View>
      )}

      {(state.phase === 'contentFailed' || state.phase === 'userDatabaseFailed') && (
        <View style={styles.status}>
          <View role="alert" style={styles.failure}>
            <ThemedText variant="heading" color="red" align="center">
              {FAILURE_TEXTS[state.phase].title}
            </ThemedText>
            <ThemedText color="textSecondary" align="center">
              {FAILURE_TEXTS[state.phase].advice}
            </ThemedText>
          </View>
          <Button label="Retry" onPress={retryStartup} />
          {state.phase === 'contentFailed' && state.hasPreviousContent && (
            <Button
              variant="text"
              label="Continue with the previous words"
              onPress={continueWithPreviousContent}
            />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    padding: SPACE.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxl,
  },
  status: { width: '100%', maxWidth: 300, marginTop: SPACE.lg, gap: SPACE.md },
  failure: { gap: SPACE.xs, marginBottom: SPACE.sm },
}));
