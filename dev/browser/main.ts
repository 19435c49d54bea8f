import { browserLocalPersistence } from 'firebase/auth';

import { startApp } from '@/startApp';

import { LOOPBACK_HOST } from '../config';
import { connectEmulators } from '../connectEmulators';
import { DatePicker } from './DatePicker';
import { downloadFile } from './downloadFile';
import { secretStore } from './secretStore';

startApp({
  firebaseWiring: {
    authPersistence: browserLocalPersistence,
    configureServices: (services) => connectEmulators(services, LOOPBACK_HOST),
  },
  secretStore,
  shareFile: downloadFile,
  DatePicker,
});
