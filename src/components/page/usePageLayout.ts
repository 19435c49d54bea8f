import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useAnimatedScrollHandler, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/metrics';

import { BAR_HEIGHT, getPageGeometry } from './pageGeometry';

export type PageLayout = ReturnType<typeof usePageLayout>;

/** The measurements and the scroll position that a page's header and content share. */
export function usePageLayout({ isScrollable }: { isScrollable: boolean }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [pageWidth, setPageWidth] = useState(window.width);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const geometry = getPageGeometry(
    { pageWidth, windowHeight: window.height, insets },
    isScrollable,
  );
  const { barTop, collapseDistance, paddingLeft, paddingRight } = geometry;

  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const collapseProgress = useDerivedValue(() =>
    collapseDistance === 0 ? 1 : Math.min(Math.max(scrollOffset.get() / collapseDistance, 0), 1),
  );

  // A screen that another one covers can be measured as empty.
  function onPageLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setPageWidth(layout.width);
  }
  function onToolbarLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setToolbarHeight(layout.height);
  }

  const headerHeight = barTop + BAR_HEIGHT + collapseDistance + toolbarHeight;
  return {
    geometry,
    headerHeight,
    collapseProgress,
    contentPadding: {
      paddingTop: headerHeight + (collapseDistance === 0 ? SPACE.md : SPACE.xs),
      paddingBottom: insets.bottom + SPACE.xl,
      paddingLeft,
      paddingRight,
    },
    onScroll,
    onPageLayout,
    onToolbarLayout,
  };
}
