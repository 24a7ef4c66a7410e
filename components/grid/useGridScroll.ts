import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  useWindowDimensions,
  type FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  findTableIndex,
  getOffsetShowingSpan,
  type CellPosition,
  type GridLayout,
} from './gridLayout';

interface GridScroll {
  /** The tables that the first frame shows. */
  initialTables: { firstIndex: number; count: number };
  /** The table at the top of the viewport, or the one jumped to if it cannot reach the top. */
  activeTableIndex: number;
  jumpToTable: (tableIndex: number) => void;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;
}

/** Controls the vertical position of the grid, and keeps `selectedCell` in view when it changes. */
export function useGridScroll(
  listRef: RefObject<Pick<FlatList, 'scrollToOffset'> | null>,
  layout: GridLayout,
  selectedCell: CellPosition | null,
): GridScroll {
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [initialTables] = useState(() => getInitialTables(layout, selectedCell, windowHeight));
  const [activeTableIndex, setActiveTableIndex] = useState(initialTables.firstIndex);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [hasContentSize, setHasContentSize] = useState(false);
  const offsetRef = useRef(layout.tables[initialTables.firstIndex]?.top ?? 0);

  useEffect(() => {
    if (selectedCell === null || viewportHeight === 0 || !hasContentSize) return;
    const span = {
      start: selectedCell.y.start - layout.headerHeight,
      end: selectedCell.y.end + layout.rowHeight / 2,
    };
    const offset = getOffsetShowingSpan(span, offsetRef.current, viewportHeight);
    const isNear = Math.abs(offset - offsetRef.current) < viewportHeight;
    listRef.current?.scrollToOffset({ offset, animated: isNear && !isMotionReduced });
  }, [selectedCell, viewportHeight, hasContentSize, layout, isMotionReduced, listRef]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = Math.ceil(nativeEvent.contentOffset.y);
    const isAtEnd = offset + viewportHeight >= layout.height;
    const topIndex = findTableIndex(layout, offset);
    offsetRef.current = offset;
    setActiveTableIndex((index) => (isAtEnd ? Math.max(index, topIndex) : topIndex));
  }

  function jumpToTable(tableIndex: number): void {
    const offset = layout.tables[tableIndex]?.top ?? 0;
    setActiveTableIndex(tableIndex);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return {
    initialTables,
    activeTableIndex,
    jumpToTable,
    scrollProps: {
      onScroll: handleScroll,
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: () => setHasContentSize(true),
    },
  };
}

/**
 * FlatList renders nothing above `initialScrollIndex` until it receives a scroll event, so the first
 * table must be one that the list is long enough to scroll to.
 */
function getInitialTables(
  layout: GridLayout,
  selectedCell: CellPosition | null,
  windowHeight: number,
): GridScroll['initialTables'] {
  const offset = Math.min(selectedCell?.table.top ?? 0, layout.height - windowHeight);
  const firstIndex = findTableIndex(layout, offset);
  return { firstIndex, count: findTableIndex(layout, offset + windowHeight) - firstIndex + 1 };
}
