import { parseArgs } from 'node:util';

import promptForPassword from '@inquirer/password';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { z } from 'zod';

import type { FirebaseWiring } from '@/platform/firebaseWiring';
import type { FirebaseConfig } from '@/shared/health';
import { identifierSchema } from '@/shared/validation/identifier';
import { createNameSchema, MAX_LENGTH } from '@/shared/validation/text';

import { publishProject, signIn } from './publishProject';
import { readPreview } from './readPreview';

const USAGE = `Usage: npm run publish-project -- OPTIONS

  --server HOST        The server, as in the app's Server Settings
  --user IDENTIFIER    The e-mail address or mobile number of the account
  --name NAME          The project's name
  --version VERSION    The same name and version replace an earlier entry
  --preview SOURCE     A PNG, JPEG or WebP file, or the HTTPS URL of a picture

It asks for the password, or reads $PANELHAND_PASSWORD. See docs/publishing-projects.md.`;

const OPTIONS = {
  server: { type: 'string' },
  user: { type: 'string' },
  name: { type: 'string' },
  version: { type: 'string' },
  preview: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

/** What an entry passes to the command. */
interface PublishAdapters extends Pick<FirebaseWiring, 'configureServices'> {
  fetchFirebaseConfig(server?: string): Promise<FirebaseConfig>;
}

function parseOption(value: unknown, schema: z.ZodType<string>, errorMessage: string): string {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(errorMessage);
  return result.data;
}

function parseText(option: string, value: unknown, maxLength: number): string {
  const errorMessage = `${option} must have 1 to ${maxLength} characters.`;
  return parseOption(value, createNameSchema(maxLength), errorMessage);
}

/** An argument would be visible to other processes and stay in the shell's history. */
async function readPassword(): Promise<string> {
  if (process.env.PANELHAND_PASSWORD) return process.env.PANELHAND_PASSWORD;
  if (!process.stdin.isTTY) throw new Error('Set PANELHAND_PASSWORD, or run this in a terminal.');
  return promptForPassword({ message: 'Password' });
}

export async function runPublishCommand(adapters: PublishAdapters): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  if (!values.preview) throw new Error(`--preview is required.\n\n${USAGE}`);

  const identifier = parseOption(
    values.user,
    identifierSchema,
    '--user must be an e-mail address, or a mobile number with its country code.',
  );
  const name = parseText('--name', values.name, MAX_LENGTH.projectName);
  const version = parseText('--version', values.version, MAX_LENGTH.projectVersion);
  const previewUrl = await readPreview(values.preview);
  const { region, ...firebaseOptions } = await adapters.fetchFirebaseConfig(values.server);
  const password = await readPassword();

  const app = initializeApp(firebaseOptions);
  const services = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
  adapters.configureServices?.(services);
  try {
    const userId = await signIn(services, { identifier, password });
    await publishProject(services, { userId, name, version, previewUrl });
    console.log(`Published ${name} ${version} for ${identifier}.`);
  } finally {
    await deleteApp(app);
  }
}
