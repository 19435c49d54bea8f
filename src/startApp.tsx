import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from './platform/adapters';
import { registerAdapters } from './services/adapters';

const routes = require.context('./app');

function App() {
  return <ExpoRoot context={routes} />;
}

/** Starts the app with the adapters of one entry. */
export function startApp(adapters: Adapters): void {
  registerAdapters(adapters);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
