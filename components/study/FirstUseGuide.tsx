import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

export function FirstUseGuide(): ReactNode {
  return (
    <RowGroup title="How it works">
      <Row
        icon={Lightbulb}
        title="Recall the form"
        subtitle="Each card names a word and one of its forms. Think of it, then check."
      />
      <Row
        icon={CalendarClock}
        title="Grade yourself"
        subtitle="Forms you miss come back soon. Forms you know wait for days, then months."
      />
      <Row
        icon={TrendingUp}
        title="Useful words first"
        subtitle="You start with the most common forms of the most common words."
      />
    </RowGroup>
  );
}
