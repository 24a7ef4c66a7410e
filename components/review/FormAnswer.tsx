import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormText } from '@/components/ui/FormText';
import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import type { Form } from '@/lib/lexicon/forms';

import { AlternativeSpellings } from './AlternativeSpellings';
import { CARD_TEXT_INSET } from './cardLayout';

export function FormAnswer({ form }: { form: Form }): ReactNode {
  const answerStyle = useFittedGreekStyle(form.text, 'answer', CARD_TEXT_INSET);
  return (
    <View>
      <FormText form={form} variant="answer" align="center" style={answerStyle} />
      <AlternativeSpellings spellings={form.alternatives} />
    </View>
  );
}
