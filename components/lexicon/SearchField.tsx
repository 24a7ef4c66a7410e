import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONTENT_COLUMN, CORNER, GUTTER, MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { GREEK_FONT, GREEK_STYLES, MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { MAX_QUERY_LENGTH } from '@/lib/lexicon/search';
import { containsGreek } from '@/lib/text/scripts';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.column}>
      <View style={styles.field}>
        <Icon glyph={Search} color="textSecondary" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search the lexicon"
          placeholder="Search any form, or in English"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          value={query}
          onChangeText={onChange}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          style={[styles.input, containsGreek(query) && styles.greekInput]}
        />
        {query !== '' && (
          <Touchable aria-label="Clear search" style={styles.clearButton} onPress={clearQuery}>
            <Icon glyph={CircleX} color="textSecondary" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    ...CONTENT_COLUMN,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
  field: {
    paddingLeft: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.button,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACE.sm,
    fontSize: TEXT_STYLES.callout.fontSize,
    color: colors.textPrimary,
  },
  greekInput: { fontFamily: GREEK_FONT.regular, fontSize: GREEK_STYLES.grid.fontSize },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
