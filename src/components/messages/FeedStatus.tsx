import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlarmFeed } from '@/alarms/alarmFeed';
import { useIsOffline } from '@/stores/reachabilityStore';
import { SPACE } from '@/theme/metrics';

import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { Spinner } from '../Spinner';
import { ThemedText } from '../ThemedText';

interface Props {
  feed: AlarmFeed | null;
  isFiltered: boolean;
  onClearFilter: () => void;
}

function Footnote({ text }: { text: string }) {
  return (
    <ThemedText variant="caption" style={styles.footnote}>
      {text}
    </ThemedText>
  );
}

/** Follows the last row: progress, the end of the feed, or the reason why there is no row. */
export function FeedStatus({ feed, isFiltered, onClearFilter }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!feed) return <LoadingView />;
  if (feed.hasMore && isOffline) return <Footnote text={t('messages.olderNeedServer')} />;
  if (feed.hasMore) return <Spinner style={styles.spinner} />;
  if (feed.alarms.length > 0) return <Footnote text={t('messages.retention')} />;
  if (isFiltered) {
    return (
      <EmptyView
        icon="funnel-outline"
        title={t('messages.noMatch.title')}
        action={{ label: t('messages.noMatch.action'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyView
      icon="notifications-outline"
      title={t('messages.empty.title')}
      message={t('messages.empty.message')}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingTop: SPACE.xl },
  footnote: { paddingTop: SPACE.xl, textAlign: 'center' },
});
