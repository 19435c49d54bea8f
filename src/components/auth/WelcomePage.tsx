import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePreviousTitle } from '@/navigation/usePreviousTitle';
import { GUTTER, SPACE } from '@/theme/metrics';
import { useThemeColors } from '@/theme/styles';

import { Logo } from '../Logo';
import { KEYBOARD_CLEARANCE } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';

const MAX_FORM_WIDTH = 440;
const MIN_HEIGHT_FOR_LARGE_LOGO = 720;
/** A taller window centres this height, not the form, which would move as its fields change. */
const CONTENT_HEIGHT = 800;

function Glow() {
  const { accent } = useThemeColors();
  return (
    <Svg width="100%" height="40%" style={styles.glow} aria-hidden>
      <Defs>
        <LinearGradient id="glow" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={accent} stopOpacity={0.16} />
          <Stop offset={1} stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#glow)" />
    </Svg>
  );
}

function Brand() {
  const { t } = useTranslation();
  const isLarge = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_LOGO;
  return (
    <View style={[styles.brand, isLarge ? styles.largeBrand : styles.compactBrand]}>
      <Logo size={isLarge ? 64 : 40} />
      <ThemedText variant="title" maxFontSizeMultiplier={1.2}>
        {t('about.appName')}
      </ThemedText>
      {isLarge && (
        <ThemedText tone="muted" style={styles.tagline}>
          {t('about.tagline')}
        </ThemedText>
      )}
    </View>
  );
}

/** The first page of a signed-out user: the logo above one narrow form. */
export function WelcomePage({ title, children }: { title: string; children: ReactNode }) {
  const paddingTop = Math.max(0, (useWindowDimensions().height - CONTENT_HEIGHT) / 2);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  // Records the title for the back link of the next screen.
  usePreviousTitle(title);
  return (
    <View style={styles.fill}>
      <Glow />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
        >
          <Brand />
          <ThemedText variant="heading" role="heading" aria-level={1}>
            {title}
          </ThemedText>
          {children}
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  glow: { position: 'absolute' },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    gap: SPACE.lg,
    paddingHorizontal: GUTTER,
  },
  brand: { alignItems: 'center', justifyContent: 'center' },
  largeBrand: { gap: SPACE.xs, paddingTop: SPACE.xxl, paddingBottom: SPACE.sm },
  compactBrand: { flexDirection: 'row', gap: SPACE.md, paddingTop: SPACE.lg },
  tagline: { maxWidth: 240, textAlign: 'center' },
});
