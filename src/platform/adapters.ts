import type { DatePicker } from './datePicker';
import type { ShareFile } from './fileSharer';
import type { FirebaseWiring } from './firebaseWiring';
import type { PushChannel } from './pushChannel';
import type { SecretStore } from './secretStore';

/** Everything that an entry passes to `startApp`. */
export interface Adapters {
  firebaseWiring: FirebaseWiring;
  secretStore: SecretStore;
  shareFile: ShareFile;
  DatePicker: DatePicker;
  pushChannel?: PushChannel;
}
