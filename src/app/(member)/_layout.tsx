import { Stack } from 'expo-router';

import { PushNotices } from '@/components/messages/PushNotices';
import { ServerChecks } from '@/components/shell/ServerChecks';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  return (
    <>
      <ServerChecks />
      <PushNotices />
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}
