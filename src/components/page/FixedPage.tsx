import { View } from 'react-native';

import { PageFrame, type PageProps } from './PageFrame';
import { usePageLayout } from './usePageLayout';

/** A page that does not scroll. Its content, such as a map, fills the space below the bar. */
export function FixedPage({ children, ...props }: PageProps) {
  const layout = usePageLayout({ isScrollable: false });
  return (
    <PageFrame layout={layout} {...props}>
      <View style={{ flex: 1, marginTop: layout.headerHeight }}>{children}</View>
    </PageFrame>
  );
}
