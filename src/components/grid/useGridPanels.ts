import { partition, sortBy } from 'es-toolkit';
import { useLocalSearchParams, type Href } from 'expo-router';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { formatLocalAddress, type LocalDevice } from '@/lan/localDevice';
import { getNaturalSortKey } from '@/lib/textKeys';
import type { PanelSource } from '@/monitor/panelConnection';
import { createCloudSource } from '@/services/monitor/createCloudSource';
import { useDeviceStore } from '@/stores/deviceStore';
import { useGroupStore } from '@/stores/groupStore';
import { useLocalPanelStore } from '@/stores/localPanelStore';

import { createLocalSource } from '../monitor/createLocalSource';

export interface GridPanel {
  /** Changes when the tile must connect to something else. */
  key: string;
  name: string;
  /** The serial of a cloud panel, or the address of a local one. */
  identifier: string;
  monitorHref: Href;
  createSource(): PanelSource;
}

type GridParams = { deviceIds?: string; groupId?: string; localIds?: string };

function convertDevice({ id, name, serial }: FleetDevice): GridPanel {
  const createSource = () => createCloudSource({ deviceId: id, serial });
  return {
    key: `${id}:${serial}`,
    name,
    identifier: serial,
    monitorHref: `/devices/${id}/monitor`,
    createSource,
  };
}

function convertLocalPanel(panel: LocalDevice): GridPanel {
  const { id, name } = panel;
  const createSource = () => createLocalSource(panel);
  return {
    key: id,
    name,
    identifier: formatLocalAddress(panel),
    monitorHref: `/local-panels/${id}/monitor`,
    createSource,
  };
}

/** Returns the panels that the route's parameters select and the user may watch, sorted by name. */
export function useGridPanels() {
  const { deviceIds, groupId, localIds } = useLocalSearchParams<GridParams>();
  const { devices, isLoaded: areDevicesLoaded } = useDeviceStore();
  const { groups, isLoaded: areGroupsLoaded } = useGroupStore();
  const localPanels = useLocalPanelStore((state) => state.panels);

  const group = groups.find(({ id }) => id === groupId);
  const selectedIds = group?.deviceIds ?? new Set([deviceIds, localIds].join(',').split(','));
  const isSelected = ({ id }: { id: string }) => selectedIds.has(id);
  const [viewable, hidden] = partition(devices.filter(isSelected), ({ rights }) => rights.canView);
  const panels = [
    ...viewable.map(convertDevice),
    ...localPanels.filter(isSelected).map(convertLocalPanel),
  ];
  const needsServer = !!deviceIds || !!groupId;

  return {
    groupName: group?.name,
    panels: sortBy(panels, [({ name }) => getNaturalSortKey(name)]),
    hiddenCount: hidden.length,
    needsServer,
    isLoaded: !needsServer || (areDevicesLoaded && areGroupsLoaded),
  };
}
