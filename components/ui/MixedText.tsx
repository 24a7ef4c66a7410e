import type { ComponentProps, ReactNode } from 'react';

import { containsGreek, splitByScript } from '@/lib/text/scripts';

import { GreekText, type GreekTextProps } from './GreekText';
import { SpokenRuns } from './SpokenRuns';
import { ThemedText } from './ThemedText';

interface MixedTextProps extends ComponentProps<typeof ThemedText> {
  text: string;
  greekProps?: GreekTextProps;
}

/** English text whose Greek words are set in the Greek font and spoken in Greek. */
export function MixedText({ text, greekProps, ...props }: MixedTextProps): ReactNode {
  if (!containsGreek(text)) return <ThemedText {...props}>{text}</ThemedText>;
  const runs = splitByScript(text);
  return (
    <SpokenRuns runs={runs.map((run) => ({ text: run }))}>
      <ThemedText accessible={false} {...props}>
        {runs.map((run, index) =>
          containsGreek(run) ? (
            <GreekText key={index} color={props.color} {...greekProps}>
              {run}
            </GreekText>
          ) : (
            run
          ),
        )}
      </ThemedText>
    </SpokenRuns>
  );
}
