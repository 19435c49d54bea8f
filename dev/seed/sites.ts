import { millisecondsInDay } from 'date-fns/constants';

import type { ShareExpiry } from '@/shared/api/deviceOperations';
import { ALL_RIGHTS, NO_RIGHTS, type Rights } from '@/shared/rights';

import type { MachineKind } from '../panels/hmi/machineKinds';
import type { Role } from './accounts';

const VIEW_ONLY: Rights = { ...NO_RIGHTS, canView: true };

export interface Machine {
  name: string;
  kind: MachineKind;
  notes?: string;
  isOffline?: boolean;
  alarms?: { text: string; hoursAgo: number }[];
}

export interface Site {
  /** Also the name of the owner's group of these machines. */
  name: string;
  /** Omitted for panels that nobody has added yet. */
  owner?: Role;
  position?: { lat: number; lng: number };
  shares?: { guest: Role; rights: Rights; expiry?: ShareExpiry }[];
  machines: Machine[];
}

export const SITES: Site[] = [
  {
    name: 'Hamburg bottling plant',
    owner: 'owner',
    position: { lat: 53.5297, lng: 10.0833 },
    shares: [
      { guest: 'engineer', rights: ALL_RIGHTS },
      { guest: 'operator', rights: ALL_RIGHTS },
      { guest: 'guest', rights: VIEW_ONLY },
    ],
    machines: [
      {
        name: 'Bottling line 1',
        kind: 'filler',
        notes: 'Hall A, cabinet +A12. Filling valves serviced at 18,000 h.',
        alarms: [
          { text: 'Bottle jam at the infeed star wheel', hoursAgo: 0.3 },
          { text: 'Cap magazine low', hoursAgo: 27 },
        ],
      },
      { name: 'Bottling line 2', kind: 'filler' },
      {
        name: 'Syrup room',
        kind: 'mixer',
        alarms: [{ text: 'Tank T-102 level above 90 %', hoursAgo: 5 }],
      },
      { name: 'CIP station', kind: 'mixer', notes: 'Call the shift lead before starting a cycle.' },
    ],
  },
  {
    name: 'Rotterdam waterworks',
    owner: 'owner',
    position: { lat: 51.9092, lng: 4.5301 },
    shares: [
      {
        guest: 'engineer',
        rights: ALL_RIGHTS,
        expiry: { type: 'after', durationMs: 7 * millisecondsInDay },
      },
    ],
    machines: [
      {
        name: 'Intake pumps',
        kind: 'pumpStation',
        alarms: [{ text: 'Pump P-302 bearing temperature 86 °C', hoursAgo: 52 }],
      },
      { name: 'Dosing plant', kind: 'mixer' },
      { name: 'Booster station', kind: 'pumpStation', isOffline: true, notes: 'On an LTE router.' },
    ],
  },
  {
    name: 'Brno press shop',
    owner: 'engineer',
    position: { lat: 49.1781, lng: 16.6712 },
    shares: [{ guest: 'owner', rights: { ...VIEW_ONLY, canReceiveAlarms: true } }],
    machines: [
      {
        name: 'Deep-drawing press',
        kind: 'press',
        alarms: [{ text: 'Light curtain interrupted during a stroke', hoursAgo: 8 }],
      },
      { name: 'Trimming press', kind: 'press' },
    ],
  },
  { name: 'Workshop', owner: 'owner', machines: [{ name: 'Test bench', kind: 'press' }] },
  {
    name: 'New deliveries',
    position: { lat: 45.5206, lng: 9.3317 },
    machines: [
      { name: 'Blending line', kind: 'mixer' },
      { name: 'Spare panel', kind: 'filler' },
    ],
  },
];
