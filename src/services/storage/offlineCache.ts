import { identity, throttle } from 'es-toolkit';
import type { z } from 'zod';

import { getConnection } from '../firebase/connection';
import { getServerId } from '../server/serverConfig';
import { defineSavedValue, removeSavedValues } from './savedValue';

const SAVE_INTERVAL_MS = 1000;

interface CachedSource<Value> {
  userId: string;
  name: string;
  schema: z.ZodType<Value>;
  /** Subscribes to the value on the server. */
  watch(onValue: (value: Value) => void): () => void;
  /** Reduces a value that can grow without bound. */
  limitSavedCopy?(value: Value): Value;
}

function getKeyPrefix(userId: string): string {
  return `cache/${getServerId(getConnection().server)}/${userId}/`;
}

/** Emits the saved copy of a value until the server's arrives, and saves each value from the server. */
export function watchWithOfflineCache<Value>(
  { userId, name, schema, watch, limitSavedCopy = identity }: CachedSource<Value>,
  onValue: (value: Value) => void,
): () => void {
  const savedValue = defineSavedValue(getKeyPrefix(userId) + name, schema);
  const saveValue = throttle((value: Value) => {
    savedValue
      .save(limitSavedCopy(value))
      .catch((error: unknown) => console.warn(`Cannot cache ${name}`, error));
  }, SAVE_INTERVAL_MS);

  let isSavedCopyObsolete = false;
  void savedValue.load().then((value) => {
    if (value !== null && !isSavedCopyObsolete) onValue(value);
  });
  const unsubscribe = watch((value) => {
    isSavedCopyObsolete = true;
    onValue(value);
    saveValue(value);
  });

  return () => {
    isSavedCopyObsolete = true;
    unsubscribe();
    saveValue.flush();
  };
}

export function clearOfflineCache(userId: string): Promise<void> {
  return removeSavedValues(getKeyPrefix(userId));
}
