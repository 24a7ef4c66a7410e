import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { FormText } from '@/components/ui/FormText';
import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import type { Form } from '@/lib/lexicon/forms';

import { AlternativeSpellings } from './AlternativeSpellings';
import { CARD_TEXT_INSET } from './cardLayout';

export function FormAnswer({ ref, form }: { ref?: Ref<View>; form: Form }): ReactNode {
  const answerStyle = useFittedGreekStyle(form.text, 'answer', CARD_TEXT_INSET);
  return (
    <View>
      <View ref={ref} accessible aria-label={form.text} accessibilityLanguage="el">
        <FormText form={form} variant="answer" align="center" style={answerStyle} />
      </View>
      <AlternativeSpellings spellings={form.alternatives} />
    </View>
  );
}
