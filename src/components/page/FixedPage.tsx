import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFrame, type PageProps } from './PageFrame';
import { usePageLayout } from './usePageLayout';

/** A page that does not scroll. Its content, such as a map, fills the space below the bar. */
export function FixedPage({ children, ...props }: PageProps) {
  const layout = usePageLayout({ isScrollable: false });
  const { left: marginLeft, right: marginRight } = useSafeAreaInsets();
  return (
    <PageFrame layout={layout} {...props}>
      <View style={{ flex: 1, marginTop: layout.headerHeight, marginLeft, marginRight }}>
        {children}
      </View>
    </PageFrame>
  );
}
