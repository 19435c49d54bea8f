import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { ThemedText } from '../ThemedText';
import { BAR_HEIGHT, BAR_TITLE_FONT_SIZE, fitTitleFontSize } from './pageGeometry';
import type { PageLayout } from './usePageLayout';

interface Props {
  title: string;
  layout: PageLayout;
  /** The widths that the back button and the actions take from the bar. */
  leadingWidth: number;
  trailingWidth: number;
}

/** One text that rises, shrinks and moves into the bar as the page scrolls. */
export function PageTitle({ title, layout, leadingWidth, trailingWidth }: Props) {
  const { collapseProgress, geometry } = layout;
  const { barTop, collapseDistance, contentWidth, paddingLeft } = geometry;
  const isLarge = collapseDistance > 0;
  const maxFontScale = isLarge ? 1.1 : 1.5;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const fontSize = isLarge
    ? fitTitleFontSize(title, contentWidth / fontScale)
    : BAR_TITLE_FONT_SIZE;
  const collapsedScale = BAR_TITLE_FONT_SIZE / fontSize;
  const collapsedWidth = (contentWidth - leadingWidth - trailingWidth) / collapsedScale;
  const expandedOffset = isLarge ? BAR_HEIGHT : 0;

  const collapseStyle = useAnimatedStyle(() => {
    const progress = collapseProgress.get();
    return {
      width: interpolate(progress, [0, 1], [contentWidth, collapsedWidth]),
      transform: [
        { translateX: progress * leadingWidth },
        { translateY: (1 - progress) * expandedOffset },
        { scale: interpolate(progress, [0, 1], [1, collapsedScale]) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.title, { top: barTop, left: paddingLeft }, collapseStyle]}>
      <ThemedText
        variant="title"
        role="heading"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={maxFontScale}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {title}
      </ThemedText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  title: {
    position: 'absolute',
    height: BAR_HEIGHT,
    justifyContent: 'center',
    transformOrigin: 'left center',
    pointerEvents: 'none',
  },
});
