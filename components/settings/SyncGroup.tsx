import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useUserQuery } from '@/hooks/useDatabaseQuery';
import { describeSyncStatus, readSyncSummary, type SyncStatus } from '@/lib/sync/syncStatus';

const STATE_ICONS: Record<SyncStatus['state'], LucideIcon> = {
  synced: Cloud,
  syncing: RefreshCw,
  waiting: CloudUpload,
  off: CloudOff,
};

export function SyncGroup(): ReactNode {
  const { syncScheduler } = useRuntime();
  const activity = useStore(syncScheduler.activityStore);
  const { data: summary } = useUserQuery(['syncSummary'], readSyncSummary);
  const status = summary && describeSyncStatus(summary, activity);
  return (
    <RowGroup title="iCloud" footnote={status?.footnote}>
      <Row
        icon={status ? STATE_ICONS[status.state] : Cloud}
        title={status?.title ?? 'iCloud sync'}
        subtitle={status?.subtitle}
        trailing={
          <Button
            variant="text"
            label="Sync now"
            disabled={activity === 'syncing'}
            onPress={() => syncScheduler.requestSync('manual')}
            style={styles.button}
          />
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
