import { useMutation } from '@tanstack/react-query';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { saveSuspension } from '@/lib/cards/suspensions';

interface EntryActionsProps {
  lemmaId: string;
  isSuspended: boolean;
  onOpenGrid: () => void;
}

export function EntryActions({ lemmaId, isSuspended, onOpenGrid }: EntryActionsProps): ReactNode {
  const { database, services } = useRuntime();
  const suspension = useMutation({
    mutationFn: () =>
      saveSuspension(database, { lemmaId, isSuspended: !isSuspended }, services.getNow()),
  });

  function toggleSuspension(): void {
    services.playHaptic();
    suspension.mutate();
  }

  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <Button label="Grid" icon={Table2} style={styles.gridButton} onPress={onOpenGrid} />
        <Button
          label={isSuspended ? 'Unsuspend cards' : 'Suspend cards'}
          icon={isSuspended ? Play : Pause}
          variant="outlined"
          style={styles.suspendButton}
          onPress={toggleSuspension}
        />
      </View>
      {suspension.isError && (
        <ErrorBanner
          message="Couldn't save that. Your cards are unchanged."
          action={{ label: 'Retry', onPress: toggleSuspension }}
        />
      )}
      {isSuspended && (
        <ThemedText variant="caption" color="textSecondary" align="center">
          This word is left out of study. Its progress is kept.
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  gridButton: { flexGrow: 8 },
  suspendButton: { flexGrow: 1, flexShrink: 1 },
});
