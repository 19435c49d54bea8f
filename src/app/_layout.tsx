import { Stack } from 'expo-router';

import { AppProviders } from '@/components/shell/AppProviders';
import { useStartup } from '@/components/shell/useStartup';
import { useSessionStore } from '@/stores/sessionStore';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const isReady = useStartup();
  const isSignedIn = useSessionStore((state) => state.userId !== null);
  if (!isReady) return null;

  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(visitor)" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
