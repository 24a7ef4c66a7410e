import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNGROUPED_PROPS } from '@/components/ui/GreekButtonLabel';
import { Icon } from '@/components/ui/Icon';
import { MixedText } from '@/components/ui/MixedText';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { ThemedText } from '@/components/ui/ThemedText';
import { ICON_SIZE, SPACE } from '@/constants/layout';
import { useSetting, useUpdateSetting } from '@/hooks/useSettings';
import type { Language } from '@/lib/grammar/categories';
import { STRICTNESS_LEVELS, type Strictness } from '@/lib/settings/settings';

import { STRICTNESS_LABELS } from './strictnessLabels';

const DESCRIPTIONS: Record<Strictness, string> = {
  exact: 'Every mark has to be right.',
  ignoreAccents:
    'Accents and the diaeresis are optional. Breathings and iota subscripts still count.',
  ignoreAll: 'Only the letters have to be right.',
};

/** A form, and the barest spelling that each level accepts for it. */
const EXAMPLES: Record<Language, Record<Strictness, string>> = {
  modern: { exact: 'προϊόν', ignoreAccents: 'προιον', ignoreAll: 'προιον' },
  ancient: { exact: 'ἡμέρᾳ', ignoreAccents: 'ἡμερᾳ', ignoreAll: 'ημερα' },
};

const FOOTNOTES: Record<Language, string> = {
  modern:
    'Applies to typed answers in both languages. Modern Greek has no breathings or iota subscripts, so the last two levels differ only for Ancient.',
  ancient: 'Applies to typed answers in both languages. Capital letters never count.',
};

export function DiacriticsScreen(): ReactNode {
  const language = useSetting('activeLang');
  const strictness = useSetting('strictness');
  const updateSetting = useUpdateSetting();
  const examples = EXAMPLES[language];
  return (
    <Screen>
      <NavigationBar title="Diacritics" />
      <ScrollColumn hasBottomInset>
        <RowGroup footnote={FOOTNOTES[language]}>
          {STRICTNESS_LEVELS.map((level) => (
            <Row
              key={level}
              {...UNGROUPED_PROPS}
              hasChevron={false}
              onPress={() => void updateSetting('strictness', level)}
              title={
                <View style={styles.option}>
                  <View
                    accessible
                    role="radio"
                    aria-checked={level === strictness}
                    onAccessibilityTap={() => void updateSetting('strictness', level)}
                    style={styles.option}
                  >
                    <ThemedText variant="bodyEmphasis">{STRICTNESS_LABELS[level]}</ThemedText>
                    <ThemedText variant="caption" color="textSecondary">
                      {DESCRIPTIONS[level]}
                    </ThemedText>
                  </View>
                  <MixedText
                    text={`Type ${examples[level]} for ${examples.exact}`}
                    variant="callout"
                    color="textSecondary"
                    greekProps={{ color: 'textPrimary' }}
                  />
                </View>
              }
              trailing={
                <View style={styles.mark}>
                  {level === strictness && <Icon glyph={Check} size="bar" />}
                </View>
              }
            />
          ))}
        </RowGroup>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACE.xs },
  mark: { width: ICON_SIZE.bar },
});
