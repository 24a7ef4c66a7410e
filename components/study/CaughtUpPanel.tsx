import { useRouter } from 'expo-router';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Panel } from '@/components/ui/Panel';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { LANGUAGE_LABELS } from '@/lib/grammar/labels';
import type { StudyOverview } from '@/lib/queue/studyOverview';
import { formatDueTime } from '@/lib/scheduling/dueText';
import { formatCount } from '@/lib/text/numbers';

import { TodayFigures } from './TodayFigures';

interface CaughtUpPanelProps {
  overview: StudyOverview;
  nextCardAt: number;
}

export function CaughtUpPanel({ overview, nextCardAt }: CaughtUpPanelProps): ReactNode {
  const router = useRouter();
  const { language, counts, now } = overview;
  return (
    <Panel>
      <StatusMessage
        icon={CircleCheckBig}
        title="All caught up"
        message={`Your next ${LANGUAGE_LABELS[language].full} card is due ${formatDueTime(nextCardAt, now)}`}
      />
      <TodayFigures language={language} />
      {counts.learning > 0 && (
        <>
          <Divider />
          <Button
            variant="text"
            label={`Finish ${formatCount(counts.learning, 'learning card')} now`}
            onPress={() => router.navigate('/review')}
          />
        </>
      )}
    </Panel>
  );
}
