import Supercluster from 'supercluster';

import type { Coordinates } from '@/platform/mapSurface';

import type { FleetDevice } from './fleetDevice';
import type { Bounds } from './mapProjection';

/** Devices within about 20 m still share a marker at this zoom; such a cluster opens as a list. */
const MAX_CLUSTER_ZOOM = 18;
const CLUSTER_RADIUS_DP = 48;
const TILE_SIZE_DP = 256;

export type LocatedDevice = FleetDevice & Coordinates;

/** One marker on the map: a single device, or several that are close together. */
export interface DeviceCluster extends Coordinates {
  id: string;
  deviceCount: number;
  offlineCount: number;
  listDevices(): LocatedDevice[];
  /** Returns the zoom at which the cluster splits, or null if it never does. */
  getSplitZoom(): number | null;
}

export interface ClusterIndex {
  getClusters(bounds: Bounds, zoom: number): DeviceCluster[];
}

type ClusterTree = Supercluster<{ deviceIndex: number }, { deviceIndexes: number[] }>;

export function isLocated(device: FleetDevice): device is LocatedDevice {
  return device.lat !== null && device.lng !== null;
}

function buildSingleCluster(device: LocatedDevice): DeviceCluster {
  return {
    id: device.id,
    lat: device.lat,
    lng: device.lng,
    deviceCount: 1,
    offlineCount: device.online ? 0 : 1,
    listDevices: () => [device],
    getSplitZoom: () => null,
  };
}

/** Clusters the positions alone. The tree refers to each device by its index in `positions`. */
function buildClusterTree(positions: Coordinates[]): ClusterTree {
  const tree: ClusterTree = new Supercluster({
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP,
    map: ({ deviceIndex }) => ({ deviceIndexes: [deviceIndex] }),
    reduce: (total, { deviceIndexes }) => {
      total.deviceIndexes = total.deviceIndexes.concat(deviceIndexes);
    },
  });
  return tree.load(
    positions.map(({ lat, lng }, deviceIndex) => ({
      type: 'Feature',
      properties: { deviceIndex },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

function createClusterIndex(tree: ClusterTree, devices: LocatedDevice[]): ClusterIndex {
  function getClusters(bounds: Bounds, zoom: number): DeviceCluster[] {
    const features = tree.getClusters(bounds, Math.min(Math.floor(zoom), MAX_CLUSTER_ZOOM));
    return features.map(({ properties, geometry }) => {
      if ('deviceIndex' in properties) return buildSingleCluster(devices[properties.deviceIndex]!);

      const { cluster_id: clusterId, deviceIndexes } = properties;
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        // supercluster's own ids change whenever a device is added or removed.
        id: `${lat},${lng}`,
        lat,
        lng,
        deviceCount: deviceIndexes.length,
        offlineCount: deviceIndexes.filter((index) => !devices[index]!.online).length,
        listDevices: () => deviceIndexes.map((index) => devices[index]!),
        getSplitZoom() {
          const splitZoom = tree.getClusterExpansionZoom(clusterId);
          return splitZoom > MAX_CLUSTER_ZOOM ? null : splitZoom;
        },
      };
    });
  }

  return { getClusters };
}

function haveSamePositions(left: Coordinates[], right: Coordinates[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ lat, lng }, index) => lat === right[index]!.lat && lng === right[index]!.lng)
  );
}

/** Returns a function that clusters devices. It reuses its last tree unless a position changed. */
export function createClusterer(): (devices: LocatedDevice[]) => ClusterIndex {
  let positions: Coordinates[] = [];
  let tree = buildClusterTree(positions);

  return (devices) => {
    if (!haveSamePositions(devices, positions)) tree = buildClusterTree(devices);
    positions = devices;
    return createClusterIndex(tree, devices);
  };
}
