import 'expo-dev-client';

import { getDefaultServer } from '@/services/server/defaultServer';
import { startApp } from '@/startApp';

import { phoneAdapters } from '../../modules/phone';
import { connectEmulators } from '../connectEmulators';
import { createLocalPushChannel } from '../localPushChannel';

startApp({
  ...phoneAdapters,
  firebaseWiring: {
    ...phoneAdapters.firebaseWiring,
    configureServices: (services) => connectEmulators(services, getDefaultServer().host),
  },
  pushChannel: createLocalPushChannel(),
});
