export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** `users/{uid}` */
export interface User<Time = number> {
  username: string;
  phone: string | null;
  email: string | null;
  company: string | null;
  /** The language of the messages that the server sends to this user. */
  language: Language;
  messagingLinked: boolean;
  /** Alarms raised up to this time count as read. */
  alarmsReadUntil: Time | null;
  createdAt: Time;
}
