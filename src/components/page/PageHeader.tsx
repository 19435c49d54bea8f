import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePreviousTitle } from '@/navigation/usePreviousTitle';
import { useIsOffline } from '@/stores/reachabilityStore';
import { BORDER_WIDTH, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Banner } from '../Banner';
import { BackLink } from './BackLink';
import { BAR_HEIGHT } from './pageGeometry';
import { PageTitle } from './PageTitle';
import type { PageLayout } from './usePageLayout';

const BACK_CHEVRON_WIDTH = 28;

export interface PageHeaderProps {
  title: string;
  /** A root page, such as a tab, has no back button. */
  isRoot?: boolean;
  /** Up to three `IconButton`s. */
  actions?: ReactNode;
  /** Stays pinned below the title: a search field or filters. */
  toolbar?: ReactNode;
  /** Hides the "Server unreachable" banner on a page that needs no server. */
  worksOffline?: boolean;
}

export function PageHeader({
  title,
  isRoot,
  actions,
  toolbar,
  worksOffline,
  layout,
}: PageHeaderProps & { layout: PageLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const previousTitle = usePreviousTitle(title);
  const showsOfflineBanner = useIsOffline() && !worksOffline;
  const [actionsWidth, setActionsWidth] = useState(0);

  const { collapseProgress, geometry, onToolbarLayout } = layout;
  const { barTop, collapseDistance, paddingLeft, paddingRight } = geometry;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -collapseProgress.get() * collapseDistance }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: collapseProgress.get() }));

  return (
    <View style={[styles.header, { paddingTop: barTop, paddingLeft, paddingRight }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, slideStyle]}>
        <Animated.View style={[styles.chrome, fadeStyle]} />
      </Animated.View>
      <PageTitle
        title={title}
        layout={layout}
        leadingWidth={isRoot ? 0 : BACK_CHEVRON_WIDTH}
        trailingWidth={actionsWidth}
      />
      <View style={styles.bar}>
        {!isRoot && <BackLink previousTitle={previousTitle} collapseProgress={collapseProgress} />}
        <View
          style={styles.actions}
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
      <Animated.View
        style={[{ marginTop: collapseDistance }, slideStyle]}
        onLayout={onToolbarLayout}
      >
        {(toolbar || showsOfflineBanner) && (
          <View style={styles.toolbar}>
            {showsOfflineBanner && (
              <Banner
                icon="cloud-offline-outline"
                title={t('common.unreachable.title')}
                message={t('common.unreachable.message')}
              />
            )}
            {toolbar}
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  background: { backgroundColor: colors.page },
  chrome: {
    flex: 1,
    backgroundColor: colors.chrome,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.hairline,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: BAR_HEIGHT,
    marginHorizontal: -SPACE.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  toolbar: { gap: SPACE.sm, paddingBottom: SPACE.sm },
}));
