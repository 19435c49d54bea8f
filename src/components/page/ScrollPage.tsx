import { useScrollToTop } from 'expo-router';
import { useRef, type ComponentRef } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACE } from '@/theme/metrics';

import { PageFrame, type PageProps } from './PageFrame';
import { usePageLayout } from './usePageLayout';

/** Keeps the focused field's error and the button below it above the keyboard. */
export const KEYBOARD_CLEARANCE = 112;

/** A page of sections or form fields, 16 dp apart. */
export function ScrollPage({ children, ...props }: PageProps) {
  const layout = usePageLayout({ isScrollable: true });
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useScrollToTop(scrollRef);
  return (
    <PageFrame layout={layout} {...props}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={layout.onScroll}
        contentContainerStyle={[layout.contentPadding, { flexGrow: 1, gap: SPACE.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </PageFrame>
  );
}
