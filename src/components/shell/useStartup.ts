import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { restoreSavedState, useStartupStore } from '@/stores/startupStore';
import { FONT_ASSETS } from '@/theme/fontAssets';

/** Loads the fonts and the saved state, then hides the splash screen and returns true. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useStartupStore((state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSavedState();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
