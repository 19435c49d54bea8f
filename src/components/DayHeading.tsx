import { useTimeFormatter } from '@/lib/useTimeFormatter';

import { Section } from './Section';
import { useServerTime } from './useServerTime';

const UPDATE_INTERVAL_MS = 60_000;

export function DayHeading({ time }: { time: number }) {
  const { formatDay } = useTimeFormatter();
  const now = useServerTime(UPDATE_INTERVAL_MS);
  return <Section title={formatDay(time, now)} />;
}
