import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePendingLabelStore } from '@/stores/pendingLabelStore';
import { useSessionStore } from '@/stores/sessionStore';
import { SPACE } from '@/theme/metrics';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { SegmentPicker } from '../SegmentPicker';
import { ServerSettingsRow } from '../server/ServerSettingsRow';
import { CodeSignInForm } from './CodeSignInForm';
import { PasswordSignInForm } from './PasswordSignInForm';
import { WelcomePage } from './WelcomePage';

const METHODS = ['password', 'code'] as const;

function SignInMethods({ initialIdentifier }: { initialIdentifier: string }) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('password');
  const [identifier, setIdentifier] = useState(initialIdentifier);
  const SignInForm = method === 'password' ? PasswordSignInForm : CodeSignInForm;
  return (
    <>
      <SegmentPicker
        label={t('auth.signIn.method')}
        options={METHODS.map((value) => ({ value, label: t(`auth.signIn.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      <SignInForm initialIdentifier={identifier} onChangeIdentifier={setIdentifier} />
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => router.navigate({ pathname: '/reset-password', params: { identifier } })}
        />
        <Button
          variant="text"
          label={t('auth.register.title')}
          onPress={() => router.navigate('/register')}
        />
      </View>
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { identifier = '' } = useLocalSearchParams<{ identifier?: string }>();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const pendingSerial = usePendingLabelStore((state) => state.label?.serial);
  return (
    <WelcomePage title={t('auth.signIn.title')}>
      {hasExpired && <Banner icon="time-outline" title={t('errors.unauthenticated')} />}
      {pendingSerial !== undefined && (
        <Banner
          tone="accent"
          icon="qr-code-outline"
          title={t('auth.signIn.toAddPanel', { serial: pendingSerial })}
        />
      )}
      <SignInMethods key={identifier} initialIdentifier={identifier} />
      <View style={styles.server}>
        <ServerSettingsRow />
      </View>
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACE.md,
    marginVertical: -SPACE.sm,
  },
  server: { marginTop: 'auto' },
});
