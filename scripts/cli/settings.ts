import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { mapValues } from 'es-toolkit';

import { firebaseConfigSchema, type FirebaseConfig } from '@/shared/health';

const VARIABLE_NAMES: Record<keyof FirebaseConfig, string> = {
  projectId: 'FIREBASE_PROJECT_ID',
  apiKey: 'FIREBASE_API_KEY',
  appId: 'FIREBASE_APP_ID',
  region: 'FIREBASE_REGION',
};

type Environment = Record<string, string | undefined>;

/** Returns the variables of the root's .env file, overridden by those of the process. */
export function readEnvironment(): Environment {
  const fileVariables = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  return { ...fileVariables, ...process.env };
}

/** Throws an error that names each variable that is missing or invalid. */
export function parseFirebaseConfig(environment: Environment): FirebaseConfig {
  const values = mapValues(VARIABLE_NAMES, (name) => environment[name]?.trim());
  const { data, error } = firebaseConfigSchema.safeParse(values);
  if (data) return data;

  const invalidNames = Object.entries(VARIABLE_NAMES)
    .filter(([field]) => error.issues.some(({ path }) => path[0] === field))
    .map(([, name]) => name);
  throw new Error(`Missing or invalid settings: ${invalidNames.join(', ')}. See .env.example.`);
}
