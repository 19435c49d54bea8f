import type { Alarm } from '@/shared/documents/alarm';

export type PushMessage = Pick<Alarm, 'deviceId' | 'deviceName' | 'type' | 'text'> & {
  alarmId: string;
};

export interface PushChannel {
  /** Starts delivery for the signed-in user. Called after each sign-in. */
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): () => void;
}
