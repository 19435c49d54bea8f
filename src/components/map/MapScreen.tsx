import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createClusterer, isLocated } from '@/fleet/deviceClusters';
import { useDeviceQuery, useDeviceStore } from '@/stores/deviceStore';

import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { FixedPage } from '../page/FixedPage';
import { FleetMap } from './FleetMap';

export function MapScreen() {
  const { t } = useTranslation();
  const isLoaded = useDeviceStore((state) => state.isLoaded);
  return (
    <FixedPage title={t('map.title')}>{isLoaded ? <MapContent /> : <LoadingView />}</FixedPage>
  );
}

/** Builds the cluster index outside `FleetMap`, so that a pan does not build it again. */
function MapContent() {
  const { t } = useTranslation();
  const devices = useDeviceQuery({});
  const [clusterDevices] = useState(createClusterer);
  if (devices.length === 0) {
    return (
      <EmptyView icon="map-outline" title={t('map.empty.title')} message={t('map.empty.message')} />
    );
  }

  const locatedDevices = devices.filter(isLocated);
  return (
    <FleetMap
      locatedDevices={locatedDevices}
      unlocatedDevices={devices.filter((device) => !isLocated(device))}
      clusterIndex={clusterDevices(locatedDevices)}
    />
  );
}
