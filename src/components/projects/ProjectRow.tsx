import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '@/lib/useTimeFormatter';
import type { ListedProject } from '@/services/projects/savedProjects';
import { CORNER } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { Chevron } from '../Chevron';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function ProjectRow({ project }: { project: ListedProject }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useTimeFormatter();
  const { id, name, version, downloadedAt, previewUrl } = project;
  return (
    <ListRow
      title={name}
      subtitle={t('projects.summary', { version, date: formatDate(downloadedAt) })}
      onPress={() => router.navigate(`/projects/${id}`)}
      leading={
        <View aria-hidden style={styles.thumbnail}>
          <Icon name="image-outline" tone="faint" />
          <Image alt="" source={previewUrl} recyclingKey={id} style={StyleSheet.absoluteFill} />
        </View>
      }
      trailing={<Chevron />}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  thumbnail: {
    ...getCardSurface(colors, CORNER.sm),
    width: 72,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
