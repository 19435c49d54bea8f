import { compact, isEqual, omit } from 'es-toolkit';
import { router, useNavigation } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { goBack } from '@/navigation/goBack';
import { getDefaultServer } from '@/services/server/defaultServer';
import type { ServerTestResult } from '@/services/server/evaluateHealth';
import { formatServerAddress, type ServerAddress } from '@/services/server/serverConfig';
import { testServer } from '@/services/server/testServer';
import { requestConfirmation } from '@/stores/confirmationStore';
import { changeServer, useServerStore } from '@/stores/serverStore';
import { useSessionStore } from '@/stores/sessionStore';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorBanner } from '../ErrorBanner';
import { useValidatedForm } from '../form/useValidatedForm';
import { ScrollPage } from '../page/ScrollPage';
import { ThemedText } from '../ThemedText';
import { ServerAddressFields } from './ServerAddressFields';
import { getServerFields, serverFormSchema } from './serverForm';

const DEFAULT_ADDRESS = omit(getDefaultServer(), ['firebase']);

async function confirmServerChange(
  { server, isOtherProject }: Extract<ServerTestResult, { status: 'ok' }>,
  t: TFunction,
): Promise<boolean> {
  const isSignedIn = useSessionStore.getState().userId !== null;
  const warnings = compact([
    isOtherProject && t('server.change.otherProject', { projectId: server.firebase.projectId }),
    isSignedIn && t('server.change.signsOut'),
  ]);
  if (warnings.length === 0) return true;
  return requestConfirmation({
    title: t('server.change.title', { server: formatServerAddress(server) }),
    message: warnings.join('\n\n'),
    confirmLabel: t('server.change.confirm'),
  });
}

export function ServerSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentServer = useServerStore((state) => state.server);
  const [lastTest, setLastTest] = useState<{ address: ServerAddress; result: ServerTestResult }>();

  async function testAddress(address: ServerAddress): Promise<ServerTestResult> {
    Keyboard.dismiss();
    setLastTest(undefined);
    const result = await testServer(address);
    setLastTest({ address, result });
    return result;
  }

  /** Only the server's answer names its Firebase project, so Save needs a successful test too. */
  async function saveAddress(address: ServerAddress): Promise<boolean> {
    const result = await testAddress(address);
    if (result.status !== 'ok' || !navigation.isFocused()) return false;
    if (isEqual(result.server, currentServer)) {
      goBack();
      return true;
    }
    if (!(await confirmServerChange(result, t))) return false;
    await changeServer(result.server);
    router.dismissTo('/sign-in');
    return true;
  }

  const form = useValidatedForm({
    schema: serverFormSchema,
    defaultValues: getServerFields(currentServer),
    confirmDiscard: true,
    onSubmit: saveAddress,
  });
  const testing = useAsyncAction(() => form.handleSubmit(testAddress)());
  const address = serverFormSchema.safeParse(useWatch({ control: form.control })).data;
  const status = lastTest && isEqual(lastTest.address, address) ? lastTest.result.status : null;

  return (
    <ScrollPage title={t('server.title')} worksOffline>
      <ThemedText tone="muted">{t('server.intro')}</ThemedText>
      <ServerAddressFields form={form} />
      {status && (
        <Banner
          tone={status === 'ok' ? 'success' : 'danger'}
          title={t(`server.results.${status}.title`)}
          message={t(`server.results.${status}.message`)}
        />
      )}
      <ErrorBanner error={form.error} />
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            label: t('server.test'),
            isBusy: testing.isRunning,
            disabled: form.isSubmitting,
            onPress: testing.run,
          },
          {
            label: t('common.save'),
            isBusy: form.isSubmitting,
            disabled: testing.isRunning,
            onPress: form.submit,
          },
        ]}
      />
      {!isEqual(address, DEFAULT_ADDRESS) && (
        <Button
          variant="text"
          label={t('server.useDefault')}
          onPress={() => form.reset(getServerFields(DEFAULT_ADDRESS), { keepDefaultValues: true })}
        />
      )}
    </ScrollPage>
  );
}
