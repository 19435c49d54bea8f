/** `npm run publish-project` for the emulators of a running `npm run dev`. */
import { runCommand } from '../../scripts/cli/runCommand';
import { runPublishCommand } from '../../scripts/publishProject/runPublishCommand';
import { DEV_FIREBASE_CONFIG, LOOPBACK_HOST } from '../config';
import { connectEmulators } from '../connectEmulators';

await runCommand(() =>
  runPublishCommand({
    fetchFirebaseConfig: async () => DEV_FIREBASE_CONFIG,
    configureServices: (services) => connectEmulators(services, LOOPBACK_HOST),
  }),
);
