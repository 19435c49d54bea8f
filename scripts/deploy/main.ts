import { parseArgs } from 'node:util';

import { execa } from 'execa';
import pRetry from 'p-retry';

import { createHttpGatewayProbe } from '../../functions/adapters/httpGatewayProbe';
import { runCommand } from '../cli/runCommand';
import { parseFirebaseConfig, readEnvironment } from '../cli/settings';
import { deployServer, type FirebaseProject } from './deployServer';

/** Public access to a new service takes effect with a delay. These retries span about a minute. */
const GATEWAY_RETRY_COUNT = 6;

const USAGE = `Usage: npm run deploy

Deploys the functions, rules and indexes to the Firebase project that .env names.
Sign in first with "firebase login". See docs/deployment.md.`;

function connectToProject(projectId: string): FirebaseProject {
  return {
    async readSecret(name) {
      const { stdout } =
        await execa`firebase functions:secrets:access ${name} --project ${projectId}`;
      return stdout;
    },
    async deploy() {
      await execa({ stdio: 'inherit' })`firebase deploy --project ${projectId}`;
    },
    checkGateway: (url) =>
      pRetry(createHttpGatewayProbe(url).checkHealth, { retries: GATEWAY_RETRY_COUNT }),
  };
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { help: { type: 'boolean', short: 'h' } } });
  if (values.help) return console.log(USAGE);

  const config = parseFirebaseConfig(readEnvironment());
  const host = await deployServer(config, connectToProject(config.projectId));
  console.log(`
Phones and panels use this server:

  Host  ${host}
  Port  443

To make it the app's default, set SERVER_URL=https://${host} in .env.`);
});
