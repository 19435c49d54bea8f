import { isEqual } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import type { DatabaseContext } from '../context';
import { getCollection } from '../database/collections';
import { retryOnConflict } from '../database/writeConflicts';
import { writeDerivedDocuments } from './derivedDocuments';
import { getOccupant, removeExpired, type UnitControl } from './unitControl';

/** `unitControls/{serial}`. It exists only while the unit is leased or reserved. */
interface ControlRecord extends UnitControl {
  occupiedUntil: Timestamp;
}

export function getControlCollection({ db }: DatabaseContext) {
  return getCollection<ControlRecord>(db, 'unitControls');
}

/**
 * Applies `transition` to the unexpired control of a unit, and commits the result with its session
 * and activity entries. A precondition on the record lets exactly one of several racing calls win.
 */
export function updateControl(
  context: DatabaseContext,
  serial: string,
  transition: (control: UnitControl, now: number) => UnitControl,
): Promise<UnitControl> {
  const ref = getControlCollection(context).doc(serial);
  return retryOnConflict(async () => {
    const snapshot = await ref.get();
    const { lease = null, request = null } = snapshot.data() ?? {};
    const previous = { lease, request };
    const now = context.clock.now();
    const next = transition(removeExpired(previous, now), now);
    if (isEqual(next, previous)) return next;

    const batch = context.db.batch();
    const occupant = getOccupant(next);
    const record = occupant && { ...next, occupiedUntil: Timestamp.fromMillis(occupant.expiresAt) };
    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (!record) batch.delete(ref, precondition);
    else if (snapshot.exists) batch.update(ref, record, precondition);
    else batch.create(ref, record);

    await writeDerivedDocuments(context, batch, { serial, previous, next, now });
    await batch.commit();
    return next;
  });
}
