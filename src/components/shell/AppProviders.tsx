import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/locales/i18n';
import { getAdapters } from '@/services/adapters';
import { useLanguage, usePreferenceStore } from '@/stores/preferenceStore';
import type { ColorScheme } from '@/theme/colorSchemes';
import { ColorSchemeContext } from '@/theme/styles';

import { ConfirmationOutlet } from '../overlay/ConfirmationOutlet';
import { ToastOutlet } from '../overlay/ToastOutlet';
import { usePreferredColors } from './usePreferredColors';

function getNavigationTheme(colors: ColorScheme) {
  const baseTheme = colors.name === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

/** Applies the colour scheme and the language, and mounts the overlays above `children`. */
export function AppProviders({ children }: { children: ReactNode }) {
  const colors = usePreferredColors();
  const appearance = usePreferenceStore((state) => state.appearance);
  const language = useLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors]);

  useEffect(() => {
    getAdapters().setNativeAppearance?.(appearance);
  }, [appearance]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <ColorSchemeContext value={colors}>
        <ThemeProvider value={getNavigationTheme(colors)}>
          <KeyboardProvider>
            <StatusBar style={colors.name === 'dark' ? 'light' : 'dark'} />
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            <ToastOutlet />
            <ConfirmationOutlet />
          </KeyboardProvider>
        </ThemeProvider>
      </ColorSchemeContext>
    </GestureHandlerRootView>
  );
}
