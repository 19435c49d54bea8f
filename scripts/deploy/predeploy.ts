/** The `predeploy` hook in firebase.json. The Firebase CLI names its target in GCLOUD_PROJECT. */
import firebaseJson from '../../firebase.json' with { type: 'json' };
import { runCommand } from '../cli/runCommand';
import { parseFirebaseConfig, readEnvironment } from '../cli/settings';
import { packFunctions } from './packFunctions';

await runCommand(async () => {
  const config = parseFirebaseConfig(readEnvironment());
  const targetProjectId = process.env.GCLOUD_PROJECT ?? config.projectId;
  if (targetProjectId !== config.projectId) {
    throw new Error(`The settings are for ${config.projectId}, not for ${targetProjectId}.`);
  }
  await packFunctions(config, firebaseJson.functions.source);
});
