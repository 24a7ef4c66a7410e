import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { VocabularySummary } from '@/components/progress/VocabularySummary';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { Touchable } from '@/components/ui/Touchable';
import type { Vocabulary } from '@/lib/statistics/vocabulary';

export function ProgressPanel({ vocabulary }: { vocabulary: Vocabulary }): ReactNode {
  const router = useRouter();
  return (
    <Touchable onPress={() => router.navigate('/progress')}>
      <Panel isPadded>
        <PanelHeading
          title="Progress"
          trailing={<Icon glyph={ChevronRight} color="textTertiary" />}
        />
        <VocabularySummary vocabulary={vocabulary} />
      </Panel>
    </Touchable>
  );
}
