import type { DatePicker } from './datePicker';
import type { ShareFile } from './fileSharer';
import type { FirebaseWiring } from './firebaseWiring';
import type { MapSurface } from './mapSurface';
import type { NetworkState } from './networkState';
import type { PushChannel } from './pushChannel';
import type { SecretStore } from './secretStore';
import type { OpenTcp } from './tcp';
import type { VncClient } from './vncClient';

/** Everything that an entry passes to `startApp`. */
export interface Adapters {
  firebaseWiring: FirebaseWiring;
  openTcp: OpenTcp;
  createVncClient: () => VncClient;
  networkState: NetworkState;
  secretStore: SecretStore;
  shareFile: ShareFile;
  DatePicker: DatePicker;
  MapSurface: MapSurface;
  pushChannel?: PushChannel;
  /** Applies the in-app theme to native views, such as dialogs and scroll indicators. */
  setNativeAppearance?: (appearance: 'system' | 'dark' | 'light') => void;
}
