import pMap from 'p-map';

import { getTimestamp, type DatabaseContext } from '../context';
import { paginateQuery } from '../database/paginateQuery';
import { deleteMatching } from '../database/writeMatching';

const DAY_MS = 24 * 60 * 60 * 1000;
const ALARM_RETENTION_MS = 30 * DAY_MS;
const ACTIVITY_RETENTION_MS = 365 * DAY_MS;
const DEVICE_CONCURRENCY = 10;

/** Deletes the device last, so that the next run finishes an interrupted one. */
async function purgeDevice({ collections }: DatabaseContext, deviceId: string): Promise<void> {
  await deleteMatching(collections.activity.where('deviceId', '==', deviceId));
  await collections.vncSessions.doc(deviceId).delete();
  await collections.devices.doc(deviceId).delete();
}

/** Deletes what is past its retention. TTL policies in firestore.indexes.json delete the rest. */
export async function runDailyCleanup(context: DatabaseContext): Promise<void> {
  const { alarms, alarmReads, activity, devices } = context.collections;
  const alarmCutoff = getTimestamp(context, -ALARM_RETENTION_MS);
  const activityCutoff = getTimestamp(context, -ACTIVITY_RETENTION_MS);

  await deleteMatching(alarms.where('raisedAt', '<', alarmCutoff));
  await deleteMatching(alarmReads.where('raisedAt', '<', alarmCutoff));
  await deleteMatching(activity.where('occurredAt', '<', activityCutoff));
  for await (const page of paginateQuery(devices.where('ownerId', '==', null))) {
    await pMap(page, ({ id }) => purgeDevice(context, id), { concurrency: DEVICE_CONCURRENCY });
  }
}
