import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { readText, writeText } from './chunkedText';

/** Stored with every value. A change of any saved shape needs a new version and a migration. */
const FORMAT_VERSION = 1;

export interface SavedValue<Value> {
  /** Resolves to null if nothing is saved, or if the saved text is corrupt. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function defineSavedValue<Value>(key: string, schema: z.ZodType<Value>): SavedValue<Value> {
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
  return {
    async load() {
      try {
        const json = await readText(key);
        return json === '' ? null : envelopeSchema.parse(JSON.parse(json)).value;
      } catch (error) {
        console.warn(`Ignoring the unreadable saved value "${key}"`, error);
        return null;
      }
    },
    save: (value) => writeText(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}

export async function removeSavedValues(keyPrefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
