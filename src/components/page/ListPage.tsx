import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import Animated from 'react-native-reanimated';

import { PageFrame, type PageProps } from './PageFrame';
import { usePageLayout } from './usePageLayout';

// createAnimatedComponent drops the type parameter of the list's items.
const AnimatedList = Animated.createAnimatedComponent(FlashList) as unknown as typeof FlashList;

interface Props<Item> extends PageProps {
  list: Omit<FlashListProps<Item>, 'onScroll' | 'contentContainerStyle'>;
  /** The list returns to its first row when this changes. Derive it from the search and filters. */
  scrollResetKey?: string;
}

/** A page that is one virtualised list. `children` are its sheets and dialogs. */
export function ListPage<Item>({ list, scrollResetKey, children, ...props }: Props<Item>) {
  const layout = usePageLayout({ isScrollable: true });
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  // A collapsed header stays collapsed, so that the toolbar does not move under the user's finger.
  const scrollToFirstRow = useEffectEvent(() => {
    const offset = layout.collapseProgress.get() * layout.geometry.collapseDistance;
    listRef.current?.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => scrollToFirstRow(), [scrollResetKey]);

  return (
    <PageFrame layout={layout} {...props}>
      <AnimatedList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        progressViewOffset={layout.headerHeight}
        scrollEventThrottle={16}
        onScroll={layout.onScroll}
        contentContainerStyle={layout.contentPadding}
        {...list}
      />
      {children}
    </PageFrame>
  );
}
