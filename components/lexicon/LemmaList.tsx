import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { CONTENT_COLUMN, CORNER, GUTTER, SPACE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

const PHONE_SCREEN_ROW_COUNT = 8;
/** In viewport heights: the visible rows, and two screens above and below them. */
const RENDER_WINDOW_SIZE = 5;

interface LemmaListProps<Item> {
  /** A new array returns the list to its top. */
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  footnote?: string;
}

/** A virtualized list whose rows together look like one panel. */
export function LemmaList<Item>({ items, renderRow, footnote }: LemmaListProps<Item>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlatList<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      initialNumToRender={PHONE_SCREEN_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListFooterComponent={
        footnote === undefined ? null : (
          <ThemedText
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.footnote}
          >
            {footnote}
          </ThemedText>
        )
      }
      contentContainerStyle={styles.content}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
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
  footnote: { paddingTop: SPACE.sm },
}));
