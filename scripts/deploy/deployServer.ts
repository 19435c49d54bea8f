import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { FirebaseConfig } from '@/shared/health';

import { getGatewayHost, SENDERS_SECRET_NAME, sendersSchema } from '../../functions/settings';

export interface FirebaseProject {
  readSecret(name: string): Promise<string>;
  /** Deploys everything in firebase.json. */
  deploy(): Promise<void>;
  checkGateway(url: string): Promise<void>;
}

/** Every function reads the secret, so an invalid one would stop the whole server. */
function assertValidSenders(secretText: string): void {
  // The message of a SyntaxError would quote the secret.
  const [syntaxError, json] = attempt((): unknown => JSON.parse(secretText));
  if (syntaxError) throw new Error(`The secret ${SENDERS_SECRET_NAME} is not valid JSON.`);

  const { error } = sendersSchema.safeParse(json);
  if (error) {
    throw new Error(`The secret ${SENDERS_SECRET_NAME} is invalid:\n${z.prettifyError(error)}`);
  }
}

/** Deploys the functions, rules and indexes. Returns the gateway's host once it answers. */
export async function deployServer(
  config: FirebaseConfig,
  project: FirebaseProject,
): Promise<string> {
  assertValidSenders(await project.readSecret(SENDERS_SECRET_NAME));
  await project.deploy();

  const host = getGatewayHost(config);
  await project.checkGateway(`https://${host}`).catch((cause: unknown) => {
    const message = `Deployed, but ${host} does not answer (${cause}). See docs/deployment.md.`;
    throw new Error(message, { cause });
  });
  return host;
}
