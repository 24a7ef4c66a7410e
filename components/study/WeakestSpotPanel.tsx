import { useRouter } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { getTopicLabel } from '@/lib/grammar/labels';
import { WEAK_ACCURACY_LIMIT, type TopicAccuracy } from '@/lib/statistics/weakSpots';
import { formatPercentage } from '@/lib/text/numbers';

/** `topics` is ordered weakest first. Renders nothing unless the first is a weak spot. */
export function WeakestSpotPanel({ topics: [topic] }: { topics: TopicAccuracy[] }): ReactNode {
  const router = useRouter();
  if (!topic || topic.accuracy >= WEAK_ACCURACY_LIMIT) return null;
  return (
    <Panel>
      <Row
        icon={Target}
        title={`Practice the ${getTopicLabel(topic.features).toLowerCase()}`}
        subtitle={`Your weakest spot · ${formatPercentage(topic.accuracy)} correct`}
        onPress={() => router.navigate({ pathname: '/practice', params: topic.features })}
      />
    </Panel>
  );
}
