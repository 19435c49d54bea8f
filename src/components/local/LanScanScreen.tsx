import { useTranslation } from 'react-i18next';

import { SCANNED_ADDRESS_COUNT } from '@/lan/scanSubnet';

import { Button } from '../Button';
import { EmptyView } from '../EmptyView';
import { ListPage } from '../page/ListPage';
import { ScrollPage } from '../page/ScrollPage';
import { ProgressLine } from '../ProgressLine';
import { ThemedText } from '../ThemedText';
import { ScanResultRow } from './ScanResultRow';
import { useLanScan } from './useLanScan';
import { useWifiAddress } from './useWifiAddress';
import { WifiPrompt } from './WifiPrompt';

export function LanScanScreen() {
  const { t } = useTranslation();
  const { wifiAddress, refreshAddress } = useWifiAddress();
  if (wifiAddress) return <ScanResultsPage key={wifiAddress} phoneIp={wifiAddress} />;
  return (
    <ScrollPage title={t('local.scan.title')} worksOffline>
      {wifiAddress === null && <WifiPrompt onRetry={refreshAddress} />}
    </ScrollPage>
  );
}

function ScanResultsPage({ phoneIp }: { phoneIp: string }) {
  const { t } = useTranslation();
  const { status, checkedCount, results, restartScan, cancelScan } = useLanScan(phoneIp);
  const progressLabel = t('local.scan.progress', {
    checkedCount,
    totalCount: SCANNED_ADDRESS_COUNT,
  });
  return (
    <ListPage
      title={t('local.scan.title')}
      worksOffline
      toolbar={
        <>
          <ThemedText variant="caption">{progressLabel}</ThemedText>
          <ProgressLine
            label={t('local.scan.title')}
            completedCount={checkedCount}
            totalCount={SCANNED_ADDRESS_COUNT}
          />
        </>
      }
      footer={
        status === 'running' ? (
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelScan} />
        ) : (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('local.scan.again')}
            onPress={restartScan}
          />
        )
      }
      list={{
        data: results,
        keyExtractor: (result) => result.ip,
        renderItem: ({ item }) => <ScanResultRow result={item} />,
        ListEmptyComponent:
          status === 'finished' ? (
            <EmptyView
              icon="search-outline"
              title={t('local.scan.empty.title')}
              message={t('local.scan.empty.message')}
            />
          ) : null,
      }}
    />
  );
}
