import { Stack } from 'expo-router';

import { PushNotices } from '@/components/messages/PushNotices';
import { PendingLabelRedirect } from '@/components/shell/PendingLabelRedirect';
import { ProfileLanguageSync } from '@/components/shell/ProfileLanguageSync';
import { RetryScope } from '@/components/shell/RetryScope';
import { ServerChecks } from '@/components/shell/ServerChecks';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  return (
    <>
      <ServerChecks />
      <RetryScope />
      <PushNotices />
      <ProfileLanguageSync />
      <PendingLabelRedirect />
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}
