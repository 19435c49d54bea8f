import { subscribeToAlarms } from './alarmStore';
import { subscribeToDevices } from './deviceStore';
import { subscribeToGroups } from './groupStore';
import { subscribeToGuests } from './guestStore';
import { subscribeToProfile } from './profileStore';
import { subscribeToProjects } from './projectStore';

/** Each fills a store for the length of a session, and returns a function that empties it. */
const SUBSCRIBERS = [
  subscribeToProfile,
  subscribeToDevices,
  subscribeToGroups,
  subscribeToGuests,
  subscribeToAlarms,
  subscribeToProjects,
];

export function startUserSubscriptions(userId: string): (() => void)[] {
  return SUBSCRIBERS.map((subscribe) => subscribe(userId));
}
