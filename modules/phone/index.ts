import type { Adapters } from '@/platform/adapters';

import { DatePicker } from './DatePicker';
import { firebaseWiring } from './firebaseWiring';
import { secretStore } from './secretStore';
import { shareFile } from './shareFile';

export const phoneAdapters: Adapters = {
  firebaseWiring,
  secretStore,
  shareFile,
  DatePicker,
};
