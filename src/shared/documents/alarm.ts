export const ALARM_TYPES = ['online', 'offline', 'custom'] as const;
export type AlarmType = (typeof ALARM_TYPES)[number];

export interface Acknowledgement<Time = number> {
  /** Null, like `username`, after that user deleted their account. */
  userId: string | null;
  username: string | null;
  acknowledgedAt: Time;
}

/** `alarms/{uuid}` */
export interface Alarm<Time = number> {
  deviceId: string;
  deviceName: string;
  serial: string;
  type: AlarmType;
  /** The panel's text for a custom alarm. Empty for the other types, which the reader localises. */
  text: string;
  raisedAt: Time;
  /** The owner and the guests with `canReceiveAlarms` at `raisedAt`. */
  recipientIds: string[];
  /** The device's `pushEnabled` at `raisedAt`. */
  pushEnabled: boolean;
  acknowledgement: Acknowledgement<Time> | null;
}

/** `alarmReads/{userId_alarmId}` */
export interface AlarmRead<Time = number> {
  userId: string;
  alarmId: string;
  /** The alarm's `raisedAt`, by which the clean-up deletes the read mark with its alarm. */
  raisedAt: Time;
}

export function getAlarmReadId(userId: string, alarmId: string): string {
  return `${userId}_${alarmId}`;
}
