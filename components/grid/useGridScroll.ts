import { useDeferredValue, useEffect, useRef, useState, type RefObject } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  findTableIndex,
  getOffsetShowingSpan,
  type CellPosition,
  type GridLayout,
} from './gridLayout';

/** Scrolling renders the grid again once per this distance. */
const RENDER_OFFSET_STEP = 100;

interface GridScroll {
  /** The table at the top of the viewport, or the one jumped to if it cannot reach the top. */
  activeTableIndex: number;
  isTableNearViewport: (tableIndex: number) => boolean;
  jumpToTable: (tableIndex: number) => void;
  scrollProps: ScrollViewProps;
}

/** Controls the vertical position of the grid, and scrolls `selectedCell` into view when it changes. */
export function useGridScroll(
  scrollRef: RefObject<ScrollView | null>,
  layout: GridLayout,
  selectedCell: CellPosition | null,
): GridScroll {
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const clampOffset = (offset: number): number =>
    Math.max(0, Math.min(offset, layout.height - windowHeight));
  const [initialOffset] = useState(clampOffset(selectedCell?.table.top ?? 0));
  const [activeTableIndex, setActiveTableIndex] = useState(findTableIndex(layout, initialOffset));
  const [renderOffset, setRenderOffset] = useState(initialOffset);
  // The visible tables render at once. Those a screen above and below follow in the background.
  const preloadOffset = useDeferredValue<number | null>(renderOffset, null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const offsetRef = useRef(initialOffset);

  useEffect(() => {
    if (selectedCell === null || viewportHeight === 0) return;
    const span = {
      start: selectedCell.y.start - layout.headerHeight,
      end: selectedCell.y.end + layout.rowHeight / 2,
    };
    const nearestOffset = getOffsetShowingSpan(span, offsetRef.current, viewportHeight);
    if (Math.abs(nearestOffset - offsetRef.current) < viewportHeight / 2) {
      scrollRef.current?.scrollTo({ y: nearestOffset, animated: !isMotionReduced });
    } else {
      const y = getOffsetShowingSpan(span, selectedCell.table.top, viewportHeight);
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }, [selectedCell, viewportHeight, layout, isMotionReduced, scrollRef]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const isFirstLayout = viewportHeight === 0;
    if (isFirstLayout) scrollRef.current?.scrollTo({ y: initialOffset, animated: false });
    setViewportHeight(nativeEvent.layout.height);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = Math.ceil(nativeEvent.contentOffset.y);
    const isAtEnd = offset + viewportHeight >= layout.height;
    const topIndex = findTableIndex(layout, offset);
    offsetRef.current = offset;
    setRenderOffset(offset - (offset % RENDER_OFFSET_STEP));
    setActiveTableIndex((index) => (isAtEnd ? Math.max(index, topIndex) : topIndex));
  }

  function jumpToTable(tableIndex: number): void {
    const y = layout.tables[tableIndex]?.top ?? 0;
    setActiveTableIndex(tableIndex);
    setRenderOffset(clampOffset(y));
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function isTableNearViewport(tableIndex: number): boolean {
    const isWithin = (offset: number, margin: number): boolean =>
      tableIndex >= findTableIndex(layout, offset - margin) &&
      tableIndex <= findTableIndex(layout, offset + RENDER_OFFSET_STEP + viewportHeight + margin);
    return (
      isWithin(renderOffset, 0) || (preloadOffset !== null && isWithin(preloadOffset, windowHeight))
    );
  }

  return {
    activeTableIndex,
    isTableNearViewport,
    jumpToTable,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onLayout: handleLayout,
    },
  };
}
