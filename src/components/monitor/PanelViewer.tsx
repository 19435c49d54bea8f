import { compact } from 'es-toolkit';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { isConnectionOpen } from '@/monitor/panelConnection';

import { IconButton } from '../IconButton';
import { FixedPage } from '../page/FixedPage';
import { createStageController, DEFAULT_FRAME_SIZE } from './createStageController';
import { getConnectionStatus } from './describeConnection';
import { FullScreenFrame } from './FullScreenFrame';
import { KeepAwake } from './KeepAwake';
import { KeyboardBar } from './KeyboardBar';
import { PanelStage } from './PanelStage';
import { useLiveImage } from './useLiveImage';
import { useViewerNotices, type NoticeOptions } from './useViewerNotices';
import { useInputTools, usePictureTools } from './useViewerTools';
import { useVisibleConnection } from './useVisibleConnection';
import type { ViewerStatus } from './viewerContent';
import { ViewerDeck } from './ViewerDeck';
import { ViewerDetails } from './ViewerDetails';

interface Props extends NoticeOptions {
  title: string;
  serial?: string;
  /** Who operates the panel. */
  controlStatus: ViewerStatus | null;
}

/** The whole screen of Monitor and VNC, for cloud and local panels. */
export function PanelViewer({ title, serial, controlStatus, ...noticeOptions }: Props) {
  const { connection, hasControl } = noticeOptions;
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [controller] = useState(() => createStageController(connection.input));
  const state = useVisibleConnection(connection);
  const image = useLiveImage(connection);
  const { allNotices, warningTitle } = useViewerNotices(noticeOptions);
  const pictureTools = usePictureTools(controller, image);
  const input = useInputTools(connection, controller, hasControl ?? false);

  const isPortrait = window.height >= window.width;
  const isOpen = isConnectionOpen(state.status);
  const { width, height } = state.frameSize ?? DEFAULT_FRAME_SIZE;
  const stageProps = { controller, image, state };
  const tools = hasControl === undefined ? pictureTools : [...input.tools, ...pictureTools];
  const occupancyLabel = controlStatus?.tone === 'warning' ? controlStatus.label : undefined;
  const showsControl = !!occupancyLabel || state.status === 'live';

  function enterFullScreen() {
    controller.ignoreDoubleTap();
    setIsFullScreen(true);
  }

  const headerActions = isOpen && (
    <>
      <IconButton
        icon="unlink-outline"
        label={t('monitor.disconnect')}
        onPress={() => connection.close()}
      />
      <IconButton
        icon="expand-outline"
        label={t('monitor.tools.fullScreen')}
        onPress={enterFullScreen}
      />
    </>
  );

  return (
    <>
      {/* A drag across the picture must not swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isOpen && <KeepAwake />}
      {isFullScreen ? (
        <FullScreenFrame
          tools={tools}
          alert={warningTitle ?? occupancyLabel}
          isPortrait={isPortrait}
          onExit={() => setIsFullScreen(false)}
        >
          <PanelStage {...stageProps} style={styles.fill} />
        </FullScreenFrame>
      ) : (
        // The header's offline banner would move the picture under the user's finger.
        <FixedPage title={title} worksOffline actions={headerActions}>
          <SafeAreaView edges={['bottom']} style={[styles.fill, !isPortrait && styles.horizontal]}>
            <PanelStage
              {...stageProps}
              style={
                isPortrait
                  ? [styles.topStage, { height: (window.width * height) / width }]
                  : styles.fill
              }
            />
            <ViewerDeck
              statuses={compact([getConnectionStatus(state, t), showsControl && controlStatus])}
              tools={isOpen && state.frameSize ? tools : null}
              notices={allNotices}
              style={isPortrait ? styles.fill : styles.sideDeck}
            >
              <ViewerDetails
                state={state}
                serial={serial}
                isInputEnabled={input.isInputEnabled}
                isPortrait={isPortrait}
              />
            </ViewerDeck>
          </SafeAreaView>
        </FixedPage>
      )}
      {input.isKeyboardOpen && (
        <KeyboardBar
          input={connection.input}
          disabled={!input.isInputEnabled}
          onClose={input.closeKeyboard}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  horizontal: { flexDirection: 'row' },
  topStage: { maxHeight: '62%' },
  sideDeck: { flexGrow: 0, width: 290, maxWidth: '42%' },
});
