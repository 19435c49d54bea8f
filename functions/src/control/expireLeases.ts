import { identity } from 'es-toolkit';
import pMap from 'p-map';

import { getTimestamp, type DatabaseContext } from '../context';
import { getControlCollection, updateControl } from './updateControl';

const UNIT_CONCURRENCY = 10;

/** Closes the sessions that a phone never released, and writes their activity entries. */
export async function expireLeases(context: DatabaseContext): Promise<void> {
  const unitControls = getControlCollection(context);
  const { docs } = await unitControls.where('occupiedUntil', '<=', getTimestamp(context)).get();
  await pMap(docs, ({ id }) => updateControl(context, id, identity), {
    concurrency: UNIT_CONCURRENCY,
    stopOnError: false,
  });
}
