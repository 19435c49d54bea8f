import { Appearance } from 'react-native';

import type { Adapters } from '@/platform/adapters';

import { createRfbClient } from '../rfb';
import { DatePicker } from './DatePicker';
import { firebaseWiring } from './firebaseWiring';
import { GoogleMapSurface } from './GoogleMapSurface';
import { networkState } from './networkState';
import { openTcp } from './openTcp';
import { secretStore } from './secretStore';
import { shareFile } from './shareFile';

export const phoneAdapters: Adapters = {
  firebaseWiring,
  openTcp,
  createVncClient: () => createRfbClient(openTcp),
  networkState,
  secretStore,
  shareFile,
  DatePicker,
  MapSurface: GoogleMapSurface,
  setNativeAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
