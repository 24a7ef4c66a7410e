import type { ReactNode } from 'react';

import type { Form } from '@/lib/lexicon/forms';

import { GreekText, type GreekTextProps } from './GreekText';

interface FormTextProps extends GreekTextProps {
  form: Pick<Form, 'text' | 'endingIndex'>;
}

/** An inflected form with its ending in the accent color. */
export function FormText({ form, ...props }: FormTextProps): ReactNode {
  const endingIndex = form.endingIndex ?? form.text.length;
  return (
    <GreekText {...props}>
      {form.text.slice(0, endingIndex)}
      <GreekText weight="semibold" color="accent">
        {form.text.slice(endingIndex)}
      </GreekText>
    </GreekText>
  );
}
