import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '@/lib/useTimeFormatter';
import { SPACE } from '@/theme/metrics';

import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';

interface Props {
  raisedAt: number;
  text: string;
  isUnread: boolean;
  acknowledgementText?: string;
}

/** The lines below the title of an alarm's or a group's row. */
export function AlarmSummary({ raisedAt, text, isUnread, acknowledgementText }: Props) {
  const { formatTime } = useTimeFormatter();
  return (
    <>
      <ThemedText tone={isUnread ? 'text' : 'muted'} numberOfLines={3}>
        <ThemedText variant="mono">{`${formatTime(raisedAt)} `}</ThemedText>
        {text}
      </ThemedText>
      {acknowledgementText ? (
        <View style={styles.acknowledgement}>
          <Icon name="checkmark-circle" size={16} tone="success" />
          <ThemedText variant="caption" tone="success" style={styles.acknowledgementText}>
            {acknowledgementText}
          </ThemedText>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  acknowledgement: { flexDirection: 'row', gap: SPACE.xs },
  acknowledgementText: { flex: 1 },
});
