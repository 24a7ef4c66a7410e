import type { ReactNode } from 'react';

import { GreekText } from '@/components/ui/GreekText';
import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import { GUTTER, SPACE } from '@/constants/layout';
import { NO_BREAK_SPACE } from '@/constants/typography';

import { EntryPanel } from './EntryPanel';

export function PrincipalPartsPanel({ principalParts }: { principalParts: string[] }): ReactNode {
  // A no-break space keeps a particle on the line of its verb.
  const text = principalParts.map((part) => part.replaceAll(' ', NO_BREAK_SPACE)).join(', ');
  const textStyle = useFittedGreekStyle(text, 'list', 2 * (GUTTER + SPACE.lg));
  return (
    <EntryPanel title="Principal parts">
      <GreekText selectable variant="list" style={textStyle}>
        {text}
      </GreekText>
    </EntryPanel>
  );
}
