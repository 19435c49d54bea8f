import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { useTimeFormatter } from '@/lib/useTimeFormatter';
import type { ListedProject } from '@/services/projects/savedProjects';

import { EmptyView } from '../EmptyView';
import { IconButton } from '../IconButton';
import { LoadingView } from '../LoadingView';
import { FixedPage } from '../page/FixedPage';
import { ThemedText } from '../ThemedText';
import { DeleteProjectButton } from './DeleteProjectButton';
import { ZoomableImage } from './ZoomableImage';

const ZOOM_STEP = 2;

export function ProjectPreview({ project }: { project: ListedProject }) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormatter();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [failedUrl, setFailedUrl] = useState<string>();
  const { name, version, downloadedAt, previewUrl } = project;
  const hasFailed = previewUrl === failedUrl;
  const showsImage = previewUrl !== null && !hasFailed;

  function zoomBy(factor: number) {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <FixedPage
      title={name}
      actions={<DeleteProjectButton project={project} />}
      footer={
        <View style={styles.footer}>
          <ThemedText variant="caption" style={styles.summary}>
            {t('projects.summary', { version, date: formatDateTime(downloadedAt) })}
          </ThemedText>
          <IconButton
            icon="remove"
            label={t('projects.zoomOut')}
            disabled={!showsImage}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="add"
            label={t('projects.zoomIn')}
            disabled={!showsImage}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </View>
      }
    >
      {showsImage ? (
        <ZoomableImage
          uri={previewUrl}
          label={t('projects.previewOf', { name })}
          zoomRef={zoomRef}
          onError={() => setFailedUrl(previewUrl)}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.status}>
          {hasFailed ? (
            <EmptyView
              icon="image-outline"
              title={t('projects.failed.title')}
              message={t('projects.failed.message')}
              action={{ label: t('common.retry'), onPress: () => setFailedUrl(undefined) }}
            />
          ) : (
            <LoadingView />
          )}
        </ScrollView>
      )}
    </FixedPage>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
