import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { PageHeader, type PageHeaderProps } from './PageHeader';
import type { PageLayout } from './usePageLayout';

export interface PageProps extends PageHeaderProps {
  /** Stays at the bottom: the main action of a long list, or a `SelectionToolbar`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The header, content and footer that `ScrollPage`, `ListPage` and `FixedPage` share. */
export function PageFrame({ footer, children, ...props }: PageProps & { layout: PageLayout }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { geometry, onPageLayout } = props.layout;
  const { paddingLeft, paddingRight } = geometry;
  const paddingBottom = insets.bottom + SPACE.md;
  return (
    <View style={styles.page} onLayout={onPageLayout}>
      <PageHeader {...props} />
      {children}
      {footer && (
        // A tab's footer rests on the tab bar, so it would rise too far above the keyboard.
        <KeyboardStickyView enabled={!props.isRoot} offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingLeft, paddingRight, paddingBottom }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm, backgroundColor: colors.page },
}));
