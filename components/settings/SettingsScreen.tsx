import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { TabScreen } from '@/components/ui/TabScreen';

import { AnsweringGroup } from './AnsweringGroup';
import { ScheduleGroup } from './ScheduleGroup';
import { SyncGroup } from './SyncGroup';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  return (
    <TabScreen title="Settings">
      <ScrollColumn>
        <AnsweringGroup />
        <ScheduleGroup />
        <SyncGroup />
        <RowGroup>
          <Row icon={Info} title="About and sources" onPress={() => router.navigate('/about')} />
          <Row title="Reset progress" titleColor="red" onPress={() => router.navigate('/reset')} />
        </RowGroup>
      </ScrollColumn>
    </TabScreen>
  );
}
