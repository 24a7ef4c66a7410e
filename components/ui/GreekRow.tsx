import type { ReactNode } from 'react';

import { GreekButtonLabel, UNGROUPED_PROPS } from './GreekButtonLabel';
import { GreekText } from './GreekText';
import { Row } from './Row';
import { useFittedGreekStyle } from './useFittedGreekStyle';

/** The gutters, the row's padding and the chevron. */
const TITLE_INSET = 100;

interface GreekRowProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A row with a Greek title and an English subtitle. */
export function GreekRow({ title, subtitle, onPress }: GreekRowProps): ReactNode {
  const titleStyle = useFittedGreekStyle(title, 'list', TITLE_INSET);
  return (
    <Row
      {...UNGROUPED_PROPS}
      title={
        <GreekButtonLabel onPress={onPress}>
          <GreekText variant="list" style={titleStyle}>
            {title}
          </GreekText>
        </GreekButtonLabel>
      }
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
