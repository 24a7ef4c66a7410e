import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarButton } from '@/components/ui/BarButton';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { CONTENT_COLUMN, GUTTER, SPACE } from '@/constants/layout';
import { getTotalCount } from '@/lib/queue/cardQueue';
import type { SessionState } from '@/stores/sessionStore';

const WRITE_FAILURE_MESSAGES = {
  grade: "Couldn't save your answer. Check that your device has free storage.",
  undo: "Couldn't undo. Check that your device has free storage.",
};

interface SessionHeaderProps {
  session: SessionState;
  onClose: () => void;
}

export function SessionHeader({ session, onClose }: SessionHeaderProps): ReactNode {
  const { turn, isComplete, reviews, failure, undoLastGrade } = session;
  return (
    <View style={CONTENT_COLUMN}>
      <View style={styles.bar}>
        {!isComplete && (
          <BarButton icon={X} label="End session" color="textSecondary" onPress={onClose} />
        )}
        <View style={styles.progress}>
          {turn && (
            <ProgressBar
              label="Session progress"
              fraction={reviews.length / Math.max(1, reviews.length + getTotalCount(turn.counts))}
            />
          )}
        </View>
        <BarButton
          icon={Undo2}
          label="Undo"
          color="textSecondary"
          disabled={reviews.length === 0}
          onPress={() => void undoLastGrade()}
        />
      </View>
      {failure && failure.operation !== 'load' && (
        <View style={styles.failure}>
          <ErrorBanner
            message={WRITE_FAILURE_MESSAGES[failure.operation]}
            action={{ label: 'Retry', onPress: () => void failure.retry() }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  progress: { flex: 1 },
  failure: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
});
