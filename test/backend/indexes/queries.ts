/**
 * Every Firestore query of the product, by source file, as `collection: clause, clause`. A clause is
 * `field operator` for a filter and `field asc` or `field desc` for an order.
 */
export const QUERIES_BY_FILE = {
  'functions/src/accounts/eraseAccount.ts': [
    'activity: actorId ==',
    'activity: subjectId ==',
    'alarmReads: userId ==',
    'alarms: acknowledgement.userId ==',
    'alarms: recipientIds array-contains',
    'identifiers: userId ==',
    'projects: userId ==',
  ],
  // `idField` is a variable: guestId, ownerId or occupantId.
  'functions/src/accounts/propagateUsername.ts': ['shares: idField ==', 'vncSessions: idField =='],
  'functions/src/control/endUserControl.ts': [
    'unitControls: lease.user.id ==',
    'unitControls: request.user.id ==',
  ],
  'functions/src/control/expireLeases.ts': ['unitControls: occupiedUntil <='],
  'functions/src/devices/deleteOwnedDevices.ts': ['devices: ownerId =='],
  'functions/src/devices/runBulkAction.ts': ['activity: requestId ==, actorId =='],
  'functions/src/groups/deleteGroups.ts': [
    'groupMembers: userId ==',
    'groupMembers: userId ==, groupId ==',
    'groups: userId ==',
  ],
  'functions/src/heartbeatCheck/deadlines.ts': [
    'units: shard in, online ==, lastHeartbeatAt <=, lastHeartbeatAt asc',
  ],
  'functions/src/jobs/runDailyCleanup.ts': [
    'activity: deviceId ==',
    'activity: occurredAt <',
    'alarmReads: raisedAt <',
    'alarms: raisedAt <',
    'devices: ownerId ==',
  ],
  'functions/src/shares/expireShares.ts': ['shares: expiresAt <='],
  'functions/src/shares/leaveAllShares.ts': ['shares: guestId =='],
  'functions/src/shares/watchShareExpiry.ts': ['shares: expiresAt <=, expiresAt asc'],
  'src/services/activity/fetchActivity.ts': ['activity: deviceId ==, occurredAt desc'],
  'src/services/alarms/alarmReads.ts': ['alarmReads: userId =='],
  'src/services/alarms/watchAlarmFeed.ts': [
    'alarms: recipientIds array-contains, raisedAt desc, documentId() desc',
    'alarms: recipientIds array-contains, type ==, raisedAt desc, documentId() desc',
  ],
  'src/services/devices/watchDevices.ts': [
    'devices: guestIds array-contains',
    'devices: ownerId ==',
    'shares: guestId ==',
  ],
  'src/services/devices/watchGuests.ts': ['shares: ownerId =='],
  'src/services/groups/watchGroups.ts': ['groupMembers: userId ==', 'groups: userId =='],
  'src/services/projects/watchProjects.ts': ['projects: userId =='],
};
