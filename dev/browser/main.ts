import { browserLocalPersistence } from 'firebase/auth';

import { startApp } from '@/startApp';

import { createRfbClient } from '../../modules/rfb';
import { LOOPBACK_HOST } from '../config';
import { connectEmulators } from '../connectEmulators';
import { createLocalPushChannel } from '../localPushChannel';
import { DatePicker } from './DatePicker';
import { downloadFile } from './downloadFile';
import { networkState } from './networkState';
import { openTcp } from './openTcp';
import { OutlineMapSurface } from './OutlineMapSurface';
import { secretStore } from './secretStore';

startApp({
  firebaseWiring: {
    authPersistence: browserLocalPersistence,
    configureServices: (services) => connectEmulators(services, LOOPBACK_HOST),
  },
  openTcp,
  createVncClient: () => createRfbClient(openTcp),
  networkState,
  pushChannel: createLocalPushChannel(),
  secretStore,
  shareFile: downloadFile,
  DatePicker,
  MapSurface: OutlineMapSurface,
});
