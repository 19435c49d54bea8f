import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { ConnectionState } from '@/monitor/panelConnection';
import { getPictureBounds } from '@/monitor/viewport';

import type { StageController } from './createStageController';
import { BACKDROP_COLOR } from './frameImage';
import { PanelPicture } from './PanelPicture';
import { PictureOverlay } from './PictureOverlay';
import type { LiveImage } from './useLiveImage';

/** A screen reader's double tap would otherwise press whatever is at the centre of the picture. */
const IGNORE_ACTIVATION = {
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: noop,
  onAccessibilityTap: noop,
};

interface Props {
  controller: StageController;
  image: LiveImage;
  state: ConnectionState;
  style: StyleProp<ViewStyle>;
}

/** The picture of a panel, and the surface that takes presses, zoom and pan. */
export function PanelStage({ controller, image, state, style }: Props) {
  const { t } = useTranslation();
  const { viewportStore, responderHandlers, cancelTouch, changeViewport } = controller;
  const { status, frameSize } = state;
  const bounds = useSharedValue(getPictureBounds(viewportStore.getState()));

  useEffect(() => {
    const updateBounds = () => bounds.set(getPictureBounds(viewportStore.getState()));
    updateBounds();
    return viewportStore.subscribe(updateBounds);
  }, [viewportStore, bounds]);

  useEffect(() => {
    if (frameSize) changeViewport({ frame: frameSize });
  }, [changeViewport, frameSize]);

  useEffect(() => cancelTouch, [cancelTouch]);

  function getOverlayLabel(): string | undefined {
    if (frameSize) return t('monitor.pictureOutdated');
    return status === 'connecting' ? undefined : t('monitor.noPicture');
  }

  return (
    <View style={[styles.stage, style]}>
      <View
        accessible
        role="img"
        aria-label={t('monitor.picture')}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => changeViewport({ stage: layout })}
        {...IGNORE_ACTIVATION}
        {...responderHandlers}
      >
        <PanelPicture image={image} bounds={bounds} />
      </View>
      <PictureOverlay status={status} label={getOverlayLabel()} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: BACKDROP_COLOR },
});
