import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';

import { createClusterer, isLocated } from './deviceClusters';
import { MAX_ZOOM } from './mapProjection';

const WORLD = [-180, -85, 180, 85];

const buildClusterIndex = (devices) => createClusterer()(devices);

function createSite(deviceCount) {
  return range(deviceCount).map((index) => ({ id: `${index}`, lat: 50, lng: 8, online: true }));
}

test('M1: eight panels at one position stay one cluster at the maximum zoom', () => {
  const clusters = buildClusterIndex(createSite(8)).getClusters(WORLD, MAX_ZOOM);
  assert.deepEqual(
    clusters.map((cluster) => cluster.listDevices().length),
    [8],
  );
});

test('M1: a cluster of panels at one position has no split zoom', () => {
  const [cluster] = buildClusterIndex(createSite(8)).getClusters(WORLD, 3);
  assert.equal(cluster.getSplitZoom(), null);
});

test('M1: latitude 0 is a location', () => {
  assert.equal(isLocated({ lat: 0, lng: 0 }), true);
});

test('a device without coordinates has no location', () => {
  assert.equal(isLocated({ lat: null, lng: null }), false);
});

test('a cluster of two nearby sites splits at its split zoom', () => {
  const index = buildClusterIndex([...createSite(2), { id: 'other', lat: 50.1, lng: 8 }]);
  const [cluster] = index.getClusters(WORLD, 3);
  assert.equal(index.getClusters(WORLD, cluster.getSplitZoom()).length, 2);
});

test('a cluster counts its offline panels', () => {
  const devices = createSite(5).map((device, index) => ({ ...device, online: index >= 2 }));
  const [cluster] = buildClusterIndex(devices).getClusters(WORLD, 3);
  assert.deepEqual([cluster.deviceCount, cluster.offlineCount], [5, 2]);
});

test('a status change reaches the cluster of an unchanged position', () => {
  const clusterDevices = createClusterer();
  const [first, second] = createSite(2);
  clusterDevices([first, second]);

  const [cluster] = clusterDevices([first, { ...second, online: false }]).getClusters(WORLD, 3);
  assert.equal(cluster.offlineCount, 1);
});

test('a moved panel leaves its cluster', () => {
  const clusterDevices = createClusterer();
  const [first, second] = createSite(2);
  clusterDevices([first, second]);

  assert.equal(clusterDevices([first, { ...second, lng: 100 }]).getClusters(WORLD, 3).length, 2);
});
