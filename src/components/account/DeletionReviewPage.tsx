import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { getNaturalSortKey } from '@/lib/textKeys';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { requestConfirmation } from '@/stores/confirmationStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { deleteAccount } from '@/stores/sessionStore';
import { showSuccessToast } from '@/stores/toastStore';
import { SPACE } from '@/theme/metrics';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { ListRow } from '../ListRow';
import { LoadingView } from '../LoadingView';
import { ListPage } from '../page/ListPage';
import { ThemedText } from '../ThemedText';

function OwnedDeviceRow({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const guests = t('account.deletion.guestCount', { count: device.guestIds.length });
  return (
    <ListRow
      title={device.name}
      subtitle={`${device.serial} · ${guests}`}
      trailing={
        <ThemedText variant="action" tone="accent">
          {t('sharing.transfer.title')}
        </ThemedText>
      }
      onPress={() => router.navigate(`/devices/${device.id}/transfer`)}
    />
  );
}

function Consequences({ ownedCount }: { ownedCount: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.consequences}>
      <ThemedText tone="muted">{t('account.deletion.consequences')}</ThemedText>
      {ownedCount > 0 && (
        <Banner
          title={t('account.deletion.ownedPanels', { count: ownedCount })}
          message={t('account.deletion.transferFirst')}
        />
      )}
    </View>
  );
}

/** Says what a deletion does, and offers Transfer for each owned panel. */
export function DeletionReviewPage({ password }: { password: string }) {
  const { t } = useTranslation();
  const { isLoaded, devices } = useDeviceStore();
  const ownedDevices = sortBy(
    devices.filter(({ role }) => role === 'owner'),
    [({ name }) => getNaturalSortKey(name)],
  );
  const count = ownedDevices.length;

  const deletion = useAsyncAction(async () => {
    await deleteAccount(password);
    showSuccessToast(t('account.deletion.done'));
  });
  const confirmation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title:
        count > 0
          ? t('account.deletion.questionWithPanels', { count })
          : t('account.deletion.question'),
      message: t('account.deletion.irreversible'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  });

  return (
    <ListPage
      title={t('account.deletion.title')}
      list={{
        data: ownedDevices,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <OwnedDeviceRow device={item} />,
        ListHeaderComponent: <Consequences ownedCount={count} />,
        ListEmptyComponent: isLoaded ? (
          <ThemedText>{t('account.deletion.noPanels')}</ThemedText>
        ) : (
          <LoadingView />
        ),
      }}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            variant="destructive"
            label={t('account.deletion.title')}
            isBusy={deletion.isRunning}
            disabled={!isLoaded}
            requiresServer
            onPress={confirmation.run}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ consequences: { gap: SPACE.lg, paddingBottom: SPACE.md } });
