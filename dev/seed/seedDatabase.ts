import assert from 'node:assert';
import { randomInt, randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';

import { raiseCustomAlarm } from '../../functions/src/alarms/raiseCustomAlarm';
import type { Context } from '../../functions/src/context';
import { isExisting } from '../../functions/src/database/snapshots';
import { markOffline } from '../../functions/src/heartbeatCheck/markOffline';
import { recordHeartbeat } from '../../functions/src/units/recordHeartbeat';
import { buildUnit } from '../../functions/src/units/unit';
import { ACCOUNTS, getIdentifier, TEST_PASSWORD, type Role } from './accounts';
import { createMemberCaller } from './createCaller';
import { createMember } from './createMember';
import { FLEET, type FleetUnit } from './fleet';
import { seedProjects } from './seedProjects';
import { SITES, type Site } from './sites';

/** Returns a context whose operations take place in the past, so that the data has a history. */
function rewindClock(context: Context, hours: number): Context {
  const now = () => context.clock.now() - Math.round(hours * millisecondsInHour);
  return { ...context, clock: { ...context.clock, now } };
}

async function readUnit({ collections }: Context, serial: string) {
  const snapshot = await collections.units.doc(serial).get();
  assert(isExisting(snapshot), `Unit ${serial} is not registered`);
  return snapshot;
}

async function seedAccounts(context: Context): Promise<Record<Role, string>> {
  const entries = Object.entries(ACCOUNTS).map(async ([role, account]) => [
    role,
    await createMember(context, { ...account, password: TEST_PASSWORD }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function seedHeartbeat(context: Context, { serial, site }: FleetUnit): Promise<void> {
  const heartbeat = { lat: null, lng: null, vnc: null, ...site.position };
  await recordHeartbeat(context, await readUnit(context, serial), heartbeat);
}

async function seedUnit(context: Context, unit: FleetUnit): Promise<void> {
  await context.collections.units.doc(unit.serial).create(buildUnit(unit));
  await seedHeartbeat(rewindClock(context, randomInt(60, 300)), unit);
}

/** The last heartbeat confirms the epoch of Add, which would otherwise stay pending. */
async function seedOutage(context: Context, unit: FleetUnit): Promise<void> {
  await seedHeartbeat(rewindClock(context, 1), unit);
  await markOffline(context, [await readUnit(context, unit.serial)]);
}

async function seedDevice(context: Context, ownerId: string, unit: FleetUnit): Promise<string> {
  const { serial, key, name, notes = '', site } = unit;
  const callInPast = createMemberCaller(rewindClock(context, randomInt(300, 600)), ownerId);
  const { deviceId } = await callInPast('addDevice', { serial, key, name });
  await context.collections.devices.doc(deviceId).update({ notes });

  const call = createMemberCaller(context, ownerId);
  for (const { guest, ...share } of site.shares ?? []) {
    await call('shareDevice', { deviceId, identifier: getIdentifier(ACCOUNTS[guest]), ...share });
  }
  return deviceId;
}

async function seedSite(context: Context, ownerId: string, site: Site): Promise<void> {
  const deviceIds: string[] = [];
  for (const unit of FLEET.filter((candidate) => candidate.site === site)) {
    deviceIds.push(await seedDevice(context, ownerId, unit));
  }
  const groupId = randomUUID();
  await context.collections.groups.doc(groupId).create({ userId: ownerId, name: site.name });
  await createMemberCaller(context, ownerId)('addGroupMembers', { groupId, deviceIds });
}

async function seedAlarms(context: Context, unit: FleetUnit): Promise<void> {
  const snapshot = await readUnit(context, unit.serial);
  for (const { text, hoursAgo } of unit.alarms ?? []) {
    await raiseCustomAlarm(rewindClock(context, hoursAgo), snapshot, { id: randomUUID(), text });
  }
  if (unit.isOffline) await seedOutage(rewindClock(context, 2), unit);
}

/** Fills an empty project with the test accounts and their fleet. */
export async function seedDatabase(context: Context): Promise<void> {
  const userIds = await seedAccounts(context);
  await Promise.all(FLEET.map((unit) => seedUnit(context, unit)));
  for (const site of SITES) {
    if (site.owner) await seedSite(context, userIds[site.owner], site);
  }
  await Promise.all(FLEET.map((unit) => seedAlarms(context, unit)));
  await seedProjects(context, userIds.owner);
  await seedProjects(context, userIds.engineer);
}
