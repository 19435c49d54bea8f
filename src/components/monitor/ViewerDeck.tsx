import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH, SPACE } from '@/theme/metrics';

import { StatusLabel } from '../StatusLabel';
import { NoticeCard } from './NoticeCard';
import { ToolRow } from './ToolRow';
import type { ViewerNotice, ViewerStatus, ViewerTool } from './viewerContent';

interface Props {
  statuses: ViewerStatus[];
  tools: ViewerTool[] | null;
  notices: ViewerNotice[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything beside the picture. It scrolls on its own, so that no notice ever moves the picture. */
export function ViewerDeck({ statuses, tools, notices, style, children }: Props) {
  return (
    <ScrollView
      style={style}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <View aria-live="polite" style={styles.statuses}>
        {statuses.map((status, index) => (
          <StatusLabel key={index} {...status} />
        ))}
      </View>
      {tools && <ToolRow tools={tools} />}
      {notices.map((notice, index) => (
        <NoticeCard key={index} {...notice} />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * GUTTER,
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
  },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
