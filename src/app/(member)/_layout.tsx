import { Stack } from 'expo-router';

import { ServerChecks } from '@/components/shell/ServerChecks';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  return (
    <>
      <ServerChecks />
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}
