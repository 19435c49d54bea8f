import { runCommand } from '../cli/runCommand';
import { fetchFirebaseConfig } from './fetchFirebaseConfig';
import { runPublishCommand } from './runPublishCommand';

await runCommand(() => runPublishCommand({ fetchFirebaseConfig }));
