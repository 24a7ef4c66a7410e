import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { CONTENT_COLUMN, CORNER, GUTTER, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

/** One screen of rows. By default FlashList renders and measures two at a time. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

interface LemmaListProps<Item> {
  /** A new array returns the list to its top. */
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  footnote?: string;
}

/** A virtualized list whose rows together look like one panel. */
export function LemmaList<Item>({ items, renderRow, footnote }: LemmaListProps<Item>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      overrideProps={FIRST_RENDER_OPTIONS}
      renderItem={({ item, index }) => (
        <View style={styles.column}>
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === items.length - 1 && styles.lastRow,
            ]}
          >
            {renderRow(item)}
          </View>
        </View>
      )}
      ListFooterComponent={
        <View style={[styles.column, styles.footer]}>
          {footnote !== undefined && (
            <ThemedText variant="caption" color="textSecondary" align="center">
              {footnote}
            </ThemedText>
          )}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER.panel,
    borderTopRightRadius: CORNER.panel,
  },
  lastRow: { borderBottomLeftRadius: CORNER.panel, borderBottomRightRadius: CORNER.panel },
  footer: { paddingVertical: SPACE.sm },
}));
